slug: fasting
title: Fasting
summary: For Ramadan, Navratri, Lent, Yom Kippur or a medical test.
icon: moon
sections:
  - heading: When to break your fast
    icon: alert-circle
    blocks:
      - Break it straight away if any of these happens, even if there are only minutes to go.
      - bullets:
          - Your reading is under <glucose 70>. Treat the low at once.
          - Your reading is <glucose 300> or more. Drink water and get medical advice right now.
          - You feel shaky, sweaty, dizzy, confused or ill, or you are passing very little urine.
      - Between <glucose 70> and <glucose 90>, check again within an hour.
      - emergency: Call <emergency number> for fainting, confusion, laboured breathing, or vomiting with stomach pain. With very high blood sugar or an SGLT2 inhibitor, call for vomiting or stomach pain alone.
  - heading: Talk to your doctor first
    icon: medkit
    blocks:
      - Go six to eight weeks before a long fast if you can. Ask whether it is safe for you, and get a written plan for your medicines. Do the same for intermittent fasting, and before a test or an operation.
      - warning: Insulin and sulfonylureas can cause lows during a fast. SGLT2 inhibitors can cause dehydration and ketoacidosis. Do not stop, move or change any medicine on your own.
      - Fasting may be unsafe if you are pregnant or breastfeeding, are frail, or have kidney or heart disease. The same is true if you have had a recent severe low, or do not feel lows coming. Most faiths excuse people whose health is at risk, and offer other ways to take part.
  - heading: During the fast
    icon: time
    blocks:
      - bullets:
          - If you have a meter, check several times a day, and whenever you feel unwell. Muslim scholars widely agree that a finger-prick does not break the fast.
          - Carry fast sugar, and tell someone that you are fasting.
          - Keep activity light, and stay out of the heat. Long prayers count as activity.
  - heading: Before and after
    icon: restaurant
    blocks:
      - Eat the meal before the fast as late as you can, and do not skip it. Choose slow foods, such as oats, beans, dal or wholegrain bread, with some protein. Drink plenty of water in the hours when you may.
      - End the fast with water and something small, such as one or two dates. Then have a balanced plate. Sweet drinks, fried snacks, sabudana and potatoes can all raise blood sugar sharply.
action: {button: Read about lows, link: guide-lows}
sources: [ramadan, ada-standards]
