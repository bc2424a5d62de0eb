slug: highs
title: High blood sugar
summary: When to watch, and when to call for help.
icon: arrow-up-circle
sections:
  - heading: Check for danger signs first
    icon: alert-circle
    blocks:
      - emergency: Call <emergency number> if high blood sugar comes with vomiting, stomach pain, deep or laboured breathing, fruity-smelling breath, confusion or unusual drowsiness. Do not drive yourself.
      - warning: If you take an SGLT2 inhibitor, such as empagliflozin, dapagliflozin or canagliflozin, these signs are an emergency at any reading, even a normal one.
  - heading: If your reading is very high
    icon: flash
    blocks:
      - Very high means over <glucose 250>, or HI on your meter.
      - steps:
          - Wash and dry your hands, and check again. Food on a finger can give a false high.
          - Follow the care plan that your doctor gave you. Test for ketones if it tells you to.
          - Sip water, unless you have been told to limit fluids.
          - Contact your doctor today. At <glucose 300> or more, or HI, get medical advice right now, even at night.
          - Check again in two hours, or sooner if you feel worse.
      - warning: Do not try to exercise it down. Do not take extra insulin or tablets unless your own care plan tells you to. Moderate or high ketones need urgent care.
  - heading: If it is a little high
    icon: analytics
    blocks:
      - This app calls a reading high when it is over <glucose 130> before a meal, or over <glucose 180> at other times. Your doctor may set different numbers, and pregnancy has its own.
      - One high reading is a clue and no cause for blame. Have some water, eat your next meal as usual, and take your medicines as prescribed. If you are high at the same time on three days or more, show your doctor.
  - heading: Common causes
    icon: search
    blocks:
      - bullets:
          - More carbs than usual, or a sweet drink.
          - A missed dose, or insulin that is out of date or got too hot.
          - Illness, infection, pain, stress or poor sleep.
          - Steroid tablets or injections.
          - The body’s own release of glucose before dawn.
  - heading: Signs that build slowly
    icon: eye
    blocks:
      - You may feel thirsty or tired, pass urine often, or have blurred sight. Cuts may heal slowly. Tell your doctor about any of these. If you are also losing weight, call today.
action: {button: Log a reading, link: log-glucose}
sources: [ada-standards, high-glucose-crises]
