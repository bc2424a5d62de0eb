slug: lows
title: Low blood sugar
summary: What to do now, and how others can help.
icon: arrow-down-circle
sections:
  - heading: Do this now
    icon: flash
    blocks:
      - A low is a reading under <glucose 70>, or LO on your meter. If you feel low and cannot check, treat it anyway.
      - steps:
          - Have 15 g of fast sugar. That is half a glass of juice or regular soda, 4 glucose tablets, or 1 tablespoon of sugar. On acarbose, voglibose or miglitol, it must be glucose.
          - Sit and rest for 15 minutes. Do not drive or exercise.
          - Check again. If you are still under <glucose 70>, go back to step 1.
      - emergency: Call <emergency number> if you are still low after three rounds, feel confused or very drowsy, or are getting worse. Under <glucose 54>, or LO, is serious. If you can swallow, take sugar at once and tell someone near you. Call if you are alone or not getting better.
      - Diet drinks will not work. Chocolate and biscuits are too slow. Acarbose, voglibose and miglitol slow down table sugar, so carry glucose tablets or gel if you take one.
  - heading: If you are helping someone
    icon: people
    blocks:
      - If they are awake and can swallow safely, give them fast sugar and stay with them. If they cannot swallow, have a fit or will not wake, do this.
      - steps:
          - Call <emergency number>.
          - Put nothing in their mouth. They could choke.
          - Roll them onto their side.
          - Give glucagon if it has been prescribed. Follow the steps on the pack. Never give insulin.
          - Stay with them until help arrives.
  - heading: Once you are back in range
    icon: checkmark-circle
    blocks:
      - bullets:
          - Have a snack with some starch, such as toast or crackers, if your next meal is more than an hour away.
          - Do not drive for at least 45 minutes after your reading has recovered. Check that you are over <glucose 90> before you set off.
          - Think about the cause. A late meal, extra activity, alcohol, illness or a medicine mix-up are the usual ones.
      - warning: With a sulfonylurea, such as gliclazide, glipizide, glimepiride or glibenclamide (glyburide), a low can come back for a day or more. Keep checking, and tell your doctor today.
  - heading: Know the signs
    icon: eye
    blocks:
      - Early on, you may feel shaky, sweaty, hungry, anxious or cross. Your heart may race, or your lips may tingle. Later signs are confusion, blurred sight, slurred speech and clumsiness.
      - At night, look out for nightmares, damp sheets or a headache on waking. Beta blockers can hide some of the early signs.
  - heading: Tell your doctor
    icon: medkit
    blocks:
      - bullets:
          - The same day, if you were under <glucose 54> or needed someone’s help.
          - Soon, if you have two lows in a week, have one at night, or no longer feel them coming.
          - Soon, if you have a low and take no diabetes medicine.
      - Keep fast sugar in your bag, in your car and by your bed. If you use insulin, ask whether you should have glucagon at home.
action: {button: Log a reading, link: log-glucose}
sources: [ada-standards, low-glucose]
