slug: driving
title: Driving
summary: A short routine that keeps you and others safe.
icon: car
sections:
  - heading: If you feel low at the wheel
    icon: flash
    blocks:
      - steps:
          - Pull over as soon as it is safe. Do not try to get home first.
          - Switch off the engine. Move out of the driver’s seat if you safely can.
          - Have 15 g of fast sugar, such as 4 glucose tablets, and check after 15 minutes. Repeat if you are under <glucose 70>. On acarbose, voglibose or miglitol, it must be glucose.
          - Have a snack. Wait 45 minutes after you are back over <glucose 90>, and check once more before you drive.
      - emergency: Call <emergency number> if you are still low after three rounds, or you feel confused or drowsy.
  - heading: Before you set off
    icon: car
    blocks:
      - This matters most if you take insulin, a sulfonylurea such as gliclazide or glipizide, or repaglinide. It applies to motorbikes, scooters and machinery too.
      - bullets:
          - Check just before you drive, and every two hours on a long trip.
          - At <glucose 90> or under, have a snack with carbs first.
          - Under <glucose 70>, or if you feel low, do not drive. Treat the low.
          - Keep fast sugar where you can reach it from your seat.
          - Take your meter with you. Do not leave it, or insulin, in a hot or freezing car.
          - Do not put off a meal to finish a journey.
  - heading: When to leave the car at home
    icon: hand-left
    blocks:
      - Do not drive when your sight is blurred, or when you are very sleepy or unwell with high blood sugar.
      - warning: Stop driving and talk to your doctor if you no longer feel lows coming, have had one at the wheel, or needed someone’s help with one. Ask too if your feet are too numb to feel the pedals.
  - heading: Your licence
    icon: card
    blocks:
      - Rules differ between countries and states, and they are stricter for buses, taxis and lorries. You may have to tell the licensing office and your insurer when you start insulin. Ask your care team what applies to you.
action: {button: Read about lows, link: guide-lows}
sources: [fitness-to-drive, ada-standards]
