week: 9
title: Solve it in five steps
summary: When a plan keeps failing, fix the plan and not yourself.
sections:
  - heading: Trying harder is not a plan
    icon: construct
    blocks:
      - You are halfway through the programme. By now, something is probably not working. The walk keeps getting skipped, or the evenings keep going astray.
      - It is tempting to say “I must try harder.” But if a door kept sticking, you would not blame your arm. You would look for where it rubs. Problem solving is a skill like cooking, and it has a recipe.
      - steps:
          - Describe the problem exactly.
          - List your options, even the silly ones.
          - Choose one.
          - Make a plan with a when and a where.
          - Try it for a week, then review.
  - heading: Follow the chain backwards
    icon: link
    blocks:
      - Meet Maya. She says that she has no self-control in the evening. That is a verdict, and it gives her nothing to work with. So she describes last Tuesday, one link at a time.
      - She stayed up late on Monday. She overslept and packed no lunch. She worked through on coffee. She got home starving, and ate half a loaf while dinner cooked.
      - diagram: chain
        legend: [An early link is easy to break, The last link is the hardest]
      - Her evening problem began the night before. By the time she reached the bread, almost anyone would have eaten it. Every link is a chance to change the ending, and the early ones take the least effort.
  - heading: Choose one and pin it down
    icon: pin
    blocks:
      - Maya lists ideas without judging them. She could go to bed earlier, keep soup at work, pack leftovers, or eat an apple on the bus. She picks leftovers, because it is the easiest.
      - Then she writes it as an if-then plan. “If I am clearing up dinner, then I will box tomorrow’s lunch first.” Across many studies, people who plan in this way are more likely to follow through. The deciding is already done.
      - Last, she asks how sure she is, from zero to ten. Seven or more is good. Anything less means that the plan is too big, so she would shrink it to two days a week.
  - heading: Treat it as an experiment
    icon: flask
    blocks:
      - A week later, Maya has packed lunch four times and left it in the fridge twice. That is a result, not a failure. Now she puts a note on her keys. It often takes two or three rounds to find what fits.
      - Some problems are too big to solve alone, such as pain, money worries or caring for someone. Asking for help is a real option, and it belongs on your list.
examples:
  us:
    - Say that late shifts end at the drive-through. The early link is an empty fridge. The plan could be “If it is Sunday, then I will freeze three portions of bean chili.” The backup is a small order with a side salad.
  intl:
    - Say that your walks stop when the evenings turn dark. The early link is leaving them until after work. The plan could be “If I have finished lunch, then I will walk for ten minutes.” The backup is the stairs at home.
  south_asia:
    - Say that dinner is at ten, and by seven you are reaching for pakoras. The early link is the long gap after lunch. The plan could be “If it is five o’clock, then I will have sprouts chaat or roasted chana.”
  singapore:
    - Say that the afternoon storm keeps cancelling your walk. The early link is having only an outdoor route. The plan could be “If it is raining, then I will do three rounds of the mall before I take the train.”
conditions:
  prediabetes:
    - With no symptoms to push you, the usual problem is that other things come first. Give your plan a place in your calendar, as you would for a visit to the doctor. Then keep the appointment.
  type2:
    - The five steps work for medicines too. If side effects, cost or timing make you miss doses, describe exactly what happens to your doctor or pharmacist. There is often another option, but they need to know.
  insulin_start:
    - After a low, treat it first and trace the chain later. Was a meal late? Were you more active than usual? Take any repeating pattern to your care team. Changes to insulin are theirs to solve with you.
action:
  text: Pick one thing that keeps going wrong. Write down its chain, and make one if-then plan for an early link. Check that you feel at least seven out of ten sure.
  button: Look for clues in my diary
  link: food-diary
sources: [problem-solving, if-then-plans, dpp-lifestyle]
quiz:
  - question: Which description gives you the most to work with?
    options: [I have no willpower, I need to eat better, My evenings are a mess, I snack at six when I have missed lunch]
    answer: D
    explanation: It says what happens, when, and what came before. That points straight to something you can change.
  - question: Where is a chain of events usually easiest to break?
    options: [At an early link, At the last link, At every link at once]
    answer: A
    explanation: Early links take little effort. Packing a lunch is much easier than resisting food when you are starving.
  - question: You feel four out of ten sure about your plan. What next?
    options: [Add a penalty for missing it, Make the plan smaller, Start anyway and push through]
    answer: B
    explanation: Shrink it until you feel at least seven out of ten. A small success gives you something to build on.
  - question: Your plan worked on only two days. What does that tell you?
    options: [The goal is wrong for you, You did not want it enough, The plan needs another round]
    answer: C
    explanation: Look at what was different on those two days, adjust, and try again. Most plans take a few rounds.
