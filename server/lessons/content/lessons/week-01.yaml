week: 1
title: Small changes, big results
summary: What is going on in your body, and the few habits that help most.
sections:
  - heading: Think of a lock and a key
    icon: key
    blocks:
      - Much of what you eat becomes glucose, a sugar that travels in your blood. It is the fuel for every cell you have. To get inside a cell, it needs a key. That key is a hormone called insulin.
      - In prediabetes and type 2 diabetes, the locks get stiff. Your body makes extra keys for a while, but it cannot always keep up. Glucose then waits in the blood. Over the years, that can wear on the heart, eyes, kidneys and nerves.
      - This is not your fault. Family, age and where your ancestors came from all play a part. The good news is that stiff locks can loosen, and everyday habits are what loosen them.
      - You cannot feel any of this happening, which is why so many people are surprised by their test result. It also means that you may not feel it getting better at first. Give it a few weeks. More energy after meals is often the first sign.
  - heading: Your goals for 16 weeks
    icon: flag
    blocks:
      - text: This programme follows a large study called the Diabetes Prevention Program. It gave people two main goals. Lose 7% of your weight, and move for 150 minutes a week.
        audience: [weight_loss]
      - figures:
          - {value: <weight to lose>, caption: "to lose, little by little"}
          - {value: <activity goal>, caption: of movement a week}
        audience: [weight_loss]
      - text: Your goal is <goal weight>. It may sound too small to matter. But some of the first fat to go is in and around your liver, right where it gets in insulin’s way. Up to <weight 0.5> a week is a good pace, and it is fine to need longer than 16 weeks.
        audience: [weight_loss]
      - text: This programme follows a large study called the Diabetes Prevention Program. Your version is about eating well and moving often. Both help insulin work, whatever the scale says.
        audience: [keep_steady]
      - figures:
          - {value: 3 meals, caption: "a day, balanced and regular"}
          - {value: <activity goal>, caption: of movement a week}
        audience: [keep_steady]
      - text: Your goal is to keep steady and well fed, so these lessons will not ask you to eat less overall. If your weight drops without you trying, tell your doctor.
        audience: [keep_steady]
      - warning: Pregnancy has its own blood sugar ranges, food needs and activity advice. Where your maternity team says something different from these lessons, follow them.
        audience: [pregnant]
  - heading: Why moving works so fast
    icon: walk
    blocks:
      - A working muscle has a side door. It can take glucose from your blood with very little insulin. After a brisk walk, your locks also turn more easily for up to a day or two.
      - diagram: two-curves
        legend: [Blood sugar after a meal and a sit, The same meal and a short walk]
      - You do not need a gym, and you do not need to reach your goal this week. Ten minutes counts. We will build up together.
      - If you have heart trouble, or walking brings on pain or dizziness, ask your doctor what is safe before you begin.
  - heading: One step at a time
    icon: leaf
    blocks:
      - People who change everything on Monday are often worn out by Friday. So each week brings one short lesson and one small action.
      - steps:
          - Read the lesson. It takes about as long as a cup of tea.
          - Try the quiz. You can take it as often as you like.
          - Practise the action until the next lesson opens.
      - Some weeks will go badly. That is normal, and there is a whole lesson about it. Keep taking any medicines as prescribed. These habits work alongside them.
examples:
  us:
    - Small can look like this. Park at the far end of the lot. Order unsweetened iced tea in place of soda. Walk one lap of the block after dinner. Your burger night and your family’s recipes can all stay.
  intl:
    - Small can look like this. Get off the bus one stop early. Put a jug of water on the table in place of juice. Walk to the corner and back after dinner. Bread, pasta and Sunday lunch can all stay.
  south_asia:
    - Small can look like this. Take one spoon less sugar in your chai. Add a katori of sabzi to lunch. Walk around the lane or terrace after dinner. Roti, rice and your family’s recipes can all stay.
  singapore:
    - Small can look like this. Order your kopi siew dai. Alight one bus stop early. Take a round of the void deck or park connector after dinner. The hawker centre and your family’s recipes can all stay.
conditions:
  prediabetes:
    - The study was made for people like you. Over about three years, those who changed their habits were 58% less likely to develop type 2 diabetes. For people aged 60 and over, it was 71%. Prediabetes is an early warning, and you have heard it in time.
  type2:
    - The study was about preventing diabetes, but the same habits help once you have it. They can improve blood sugar, blood pressure and energy. If your readings fall as the weeks go by, tell your doctor, who may want to review your medicines.
  insulin_start:
    - Needing insulin does not mean that you failed. The body often makes less over time, and you are topping it up. New habits can make insulin work more strongly, so tell your care team about this programme. Please read the guide to lows this week.
action:
  text: Finish this sentence on paper. “I want to be well so that I can…” Put it where you will see it each morning. Then take one ten-minute walk and log it.
  button: Log a walk
  link: log-activity
sources: [dpp-trial, dpp-lifestyle, national-dpp, ada-activity]
quiz:
  - question: What is insulin’s main job?
    options: [It breaks down sugar in the stomach, It lets glucose into your cells, It carries extra sugar out in urine]
    answer: B
    explanation: Insulin is the key that lets glucose leave the blood and enter your cells, where it is used as fuel.
  - question: How much movement did the study ask for each week?
    options: [60 minutes, 300 minutes, 150 minutes]
    answer: C
    explanation: It asked for 150 minutes, such as 30 minutes on five days. You can build up to your own goal slowly.
  - question: Why does a walk help your blood sugar?
    options: [Working muscles take glucose from the blood, You lose the extra sugar in your sweat, It stops your last meal being digested]
    answer: A
    explanation: A working muscle takes in glucose with very little insulin, and it responds better to insulin afterwards.
  - question: Which start is most likely to last?
    options: [Cutting out all rice and bread, Waiting for a quiet month, Practising one small change this week]
    answer: C
    explanation: One small change is easy to repeat, and repeating is what builds a habit. Big bans tend to wear people out.
  - question: Your new habits are going well. What about your prescribed medicines?
    options: [Skip them on active days, Keep taking them as prescribed, Stop once you feel better]
    answer: B
    explanation: Habits work alongside medicines. Only the person who prescribes them should make a change.
