slug: medication-reminders
title: Set up reminders
summary: Add a medicine and keep track of each dose.
icon: alarm
sections:
  - heading: Add a medicine
    icon: medkit
    blocks:
      - steps:
          - Open More, then Medications, and tap Add.
          - Start typing its name, and pick it from the list.
          - Copy the amount and the times from your prescription, and tap Save medication.
          - Allow notifications when your phone asks.
      - Your list also lets lessons show the safety notes that apply to your medicines.
  - heading: Each day
    icon: checkmark-circle
    blocks:
      - Doses appear on Today when they are due. Tap Mark taken once you have had one. After two hours, an unmarked dose shows as missed, but you can still mark it.
      - warning: Steadyleaf never tells you how much to take. If you miss a dose, do not double up. Ask your pharmacist or doctor.
action: {button: Open Medications, link: medications}
