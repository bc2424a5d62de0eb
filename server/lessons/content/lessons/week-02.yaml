week: 2
title: Be your own detective
summary: A few notes a day show you patterns that memory hides.
sections:
  - heading: Memory is a poor witness
    icon: search
    blocks:
      - What did you eat last Tuesday? Almost nobody knows. We remember the meals and forget the extras, like the biscuit with tea or the last bites from a child’s plate.
      - Writing things down fixes that. In studies, people who keep track tend to do better than people who do not. It can help even before you try to change anything, because it makes you pause and notice.
      - A detective collects clues and does not scold them. Your log is the same. There are no good or bad entries, only useful ones.
  - heading: Log it while it is fresh
    icon: create
    blocks:
      - You do not have to be exact. A rough entry made today beats a perfect one that you never make.
      - bullets:
          - Log as you eat, or just after. By bedtime, the details have gone.
          - Count drinks, sauces and tastes while cooking.
          - Cannot find your dish? Pick the closest match.
          - Measure your usual bowl or cup once. After that, your eye will know.
          - Include a weekend day. Most of us eat differently then.
      - After a few days, read your log as if it belonged to a friend. When is the longest gap between meals? What comes just before a snack? Which day went well, and what made it easy? One honest answer is worth more than a shelf of diet books, because it is about you.
      - If logging food makes you anxious, or you have had an eating disorder, leave it out and talk to your doctor. You can follow every lesson without it.
  - heading: Watch the line, not the dot
    icon: analytics
    blocks:
      - Weight can move by <weight 1> or more overnight. That is mostly water. A salty dinner or a hot day is enough to do it. One number tells you very little, but several weeks of numbers tell the truth.
      - diagram: noisy-trend
        legend: [Single days jump about, The trend shows what is real]
      - Weigh yourself at least once a week, in the morning, after the toilet and before breakfast. Use the same scale on a hard floor.
      - A smooth line through your weights is called a trend. When a single morning surprises you, look at the trend before you decide how to feel.
  - heading: Ask your meter a question
    icon: water
    audience: [meter]
    blocks:
      - A reading is most useful when it answers something, such as “What does my breakfast do?” Check just before the meal, then two hours after the first bite. Wash and dry your hands first, since a trace of fruit can push the number up.
      - figures:
          - {value: <glucose 70-130>, caption: in range before a meal}
          - {value: <glucose 70-180>, caption: in range after a meal}
      - These are the ranges that this app uses. Your doctor may give you different ones, and theirs come first.
      - warning: These are not the ranges for pregnancy, which are lower. Use the ones from your maternity team.
        audience: [pregnant]
  - heading: Your body leaves clues too
    icon: body
    audience: [no_meter]
    blocks:
      - Notice how you feel two hours after a meal. Are you sleepy, hungry again, or still going strong? Notice how the stairs feel, and how well you sleep.
      - These signs cannot tell you your blood sugar, but they do show which meals and habits suit you. They often improve long before anything changes on a chart.
examples:
  us:
    - The entries that people miss most are coffee creamer, salad dressing, free refills and anything eaten in the car. Check the serving size on the label too. One bag of chips or one bottle of tea can hold two or three servings.
  intl:
    - The entries that people miss most are the biscuit with tea, the bread before the meal, cooking oil and a glass of juice. Labels often show values per 100 g, so check how much the whole pack holds.
  south_asia:
    - The entries that people miss most are cups of chai, a handful of namkeen and the ghee on a roti. Count rotis as they reach your plate. Find out once how many katoris your usual helping of rice fills.
  singapore:
    - The entries that people miss most are kopi and teh, a curry puff at tea break and gravy over rice. For cai png or nasi padang, log the rice and each dish on its own. It takes a minute and tells you much more.
conditions:
  prediabetes:
    - Most people with prediabetes do not need daily finger-pricks. Food and activity are your best clues. Your doctor will follow your blood sugar with a lab test, usually at least once a year. Add the result under Vitals when you get it.
  type2:
    - Your HbA1c lab test reflects your average blood sugar over two to three months. Many adults aim for under <hba1c 7>, but your own target may differ. Ask what it is, and add each result under Vitals.
  insulin_start:
    - Your care team uses your log to find the right amount of insulin, so it matters most right now. Mark each dose straight after you take it, and record every low. Do not change a dose because of one number.
action:
  text: Log everything that you eat and drink on three days, with one at the weekend. Change nothing yet. Then look back and find one thing that surprises you.
  button: Open my food diary
  link: food-diary
sources: [self-monitoring, dpp-lifestyle, ada-standards]
quiz:
  - question: When is the best time to log a meal?
    options: [As you eat or just after, At bedtime with the rest of the day, Once you know the exact amounts]
    answer: A
    explanation: Details fade within hours. A rough entry now is worth more than an exact one that never gets made.
  - question: The scale is up by <weight 1> since yesterday. What is the most likely reason?
    options: [New fat from last night’s dinner, New muscle from yesterday’s walk, A change in body water]
    answer: C
    explanation: Overnight changes are mostly water. Fat and muscle change far more slowly, so watch the trend over weeks.
  - question: You ate far more than you planned. What helps most?
    options: [Leave that day out of the log, Log it like any other day, Log half so the week looks typical]
    answer: B
    explanation: Unusual days hold the best clues. The log is there to inform you, never to judge you.
  - question: Your dish is not in the food list. What should you do?
    options: [Pick the closest match, Skip the whole meal, Log only the drink]
    answer: A
    explanation: A close match keeps the picture of your day about right. A gap makes it look like you ate nothing.
