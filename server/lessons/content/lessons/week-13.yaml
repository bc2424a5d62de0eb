week: 13
title: Sleep your way steadier
summary: A good night makes every other habit easier.
sections:
  - heading: The night shapes the day
    icon: moon
    blocks:
      - Have you noticed that after a poor night, you want toast and not salad? That is chemistry. Short sleep turns up hunger, and makes sweet and starchy food more tempting.
      - It stiffens insulin’s locks as well. When healthy young men were allowed only four hours in bed for six nights, their bodies handled glucose less well than when they were rested.
      - figures:
          - {value: 7–8 hours, caption: is linked with the lowest risk of type 2 diabetes}
          - {value: Same time, caption: "to get up, every day of the week"}
  - heading: Good sleep starts in the morning
    icon: sunny
    blocks:
      - You cannot force yourself to sleep, but you can set your body clock. It takes its cues from light and routine.
      - bullets:
          - Get up at about the same time each day, even after a bad night.
          - Get some daylight early. A morning walk does two jobs at once.
          - Have your last coffee or strong tea by early afternoon. Half the caffeine is still there about five hours later.
          - Keep naps to 20 minutes, and take them before three.
          - Finish dinner two or three hours before bed when you can.
      - If you work shifts, keep the same routine before each sleep, whatever the clock says. An eye mask and earplugs help a lot.
  - heading: Come in to land
    icon: bed
    blocks:
      - A plane does not drop straight onto the runway, and neither does your mind. Give it half an hour to come down.
      - steps:
          - Write tomorrow’s jobs on paper, so that your head can let go of them.
          - Dim the lights, and put your phone out of reach.
          - Do something quiet, such as reading, prayer or gentle stretches.
          - Keep the bedroom dark and as cool as is comfortable.
      - Still awake after what feels like 20 minutes? Get up, sit somewhere dim, and go back when you are sleepy. Lying there and trying teaches your brain that bed is a place for worry. Alcohol is no help either. It brings sleep on, then breaks it up.
  - heading: When to ask for help
    icon: medkit
    blocks:
      - Loud snoring, gasping at night or dozing off in the day can be signs of sleep apnoea. It means that breathing pauses during sleep. It is common with type 2 diabetes, and treatment can change how you feel within weeks.
      - Tell your doctor about those signs. Mention burning feet, frequent trips to the toilet, or poor sleep that lasts over a month as well. Never drive when you are sleepy.
      - warning: Nightmares, damp sheets or a morning headache can be signs of a night-time low with insulin or a sulfonylurea. Keep fast sugar by the bed, and tell your care team.
        audience: [low_risk]
examples:
  us:
    - Caffeine hides in iced tea, cola and energy drinks, as well as in that large afternoon coffee. Switch to decaf after lunch. Turn off autoplay on your TV, so that the next episode has to ask first.
  intl:
    - In a dark winter, get outside at midday for your light. In a bright summer, use thick curtains or an eye mask. Trade the after-dinner espresso or black tea for rooibos or camomile, which have no caffeine.
  south_asia:
    - When the family eats at ten, bed follows on a full stomach. Try having more of your food at lunch, and keep dinner light. Make the evening chai a small one, or sip warm saunf or ginger water.
  singapore:
    - Late suppers and warm nights both cut into sleep. Kopi and teh are strong, so make lunch your last cup. A lukewarm shower and a fan help you cool down. Thick curtains keep out the corridor lights.
conditions:
  prediabetes:
    - People who often sleep under seven hours are more likely to develop type 2 diabetes. Staying up late to fit everything in has a cost. Count an early night as part of your programme, just like a walk.
  type2:
    - Blood sugar can be higher at breakfast than at bedtime, though you ate nothing. Before dawn, hormones tell the liver to release fuel for the day. You did nothing wrong. If it happens often, mention it to your doctor.
  insulin_start:
    - Ask your care team what your blood sugar should be at bedtime, and what to do if it is lower. If you take insulin at night, do it before you get drowsy, and mark it in the app.
action:
  text: Choose one time to get up, and keep it for all seven days. Set an evening alarm as well, half an hour before bed, to start your landing.
  button: Log a morning walk
  link: log-activity
sources: [sleep-duration, sleep-debt, ada-standards]
quiz:
  - question: What does short sleep tend to do?
    options: [It lowers blood sugar by using more energy, It raises hunger and weakens insulin’s effect, It affects mood but not blood sugar]
    answer: B
    explanation: After short nights, the body handles glucose less well, and sweet or starchy food is more tempting.
  - question: Which habit does most to set your body clock?
    options: [A long lie-in at weekends, A late afternoon nap, Getting up at the same time]
    answer: C
    explanation: A steady waking time, with some early daylight, tells your body when to feel sleepy that night.
  - question: You have been lying awake for ages. What helps?
    options: [Sitting somewhere dim until you are sleepy, Staying put and trying harder, Scrolling on your phone in bed]
    answer: A
    explanation: Getting up for a while keeps your bed linked with sleep, and not with worry.
  - question: You snore loudly and doze off during the day. What is the best step?
    options: [Have more coffee after lunch, Accept it as part of ageing, Buy sleeping tablets, Tell your doctor]
    answer: D
    explanation: These can be signs of sleep apnoea. A doctor can arrange a test, and it can be treated.
