week: 8
title: Take charge of your cues
summary: Change what is around you, and you will need less willpower.
sections:
  - heading: Who decided to eat that?
    icon: eye
    blocks:
      - You sit down, the television goes on, and somehow there is a snack in your hand. You were not hungry, and you do not remember choosing. That is a habit at work.
      - diagram: habit-loop
        legend: ["The cue, such as the sofa at nine", "The routine, such as a snack", "The reward, such as winding down"]
      - A cue can be a place, a time, a smell, a feeling or a person. Repeat the loop often enough and your brain runs it without asking you. This is not weakness. It is the same skill that lets you tie your shoes while you talk.
  - heading: Make it a little harder
    icon: home
    blocks:
      - Willpower is at its lowest when you are tired, which is just when most cues arrive. So set things up earlier, while you are fresh. A few seconds of extra effort is often enough to wake you from a habit.
      - swaps:
          - {before: Biscuits on the counter, after: Biscuits on a high shelf and fruit in view}
          - {before: Eating from the packet, after: A portion in a small bowl}
          - {before: Serving dishes on the table, after: Only the vegetables on the table}
      - A review of many experiments found that people tend to eat more from bigger packs and portions. The easiest place to decide is the shop. Go after a meal, with a list. You say no once there, in place of every night at home.
  - heading: Keep the reward
    icon: gift
    blocks:
      - A habit is easier to replace than to erase. Ask what it really gives you. The three o’clock snack may be a break from your desk. The late one may be a way to say that the day is done.
      - Then find something else that pays the same reward, such as mint tea, a shower or a call to a friend. Cravings rise and fall like a wave, so give one ten minutes. If a plain meal sounds good too, you are really hungry, and you should eat.
      - warning: Sudden hunger with shaking or sweating can be a low. Do not wait that out. Check if you can, and treat it straight away. Keep your fast sugar easy to reach.
        audience: [low_risk]
  - heading: Plant a helpful cue
    icon: leaf
    blocks:
      - Cues can work for you as well. Tie a new habit to something that you already do every day.
      - bullets:
          - After I clear the dinner plates, I will put on my shoes.
          - While the kettle boils, I will do ten heel raises.
          - When I unpack the shopping, I will wash the salad.
      - In one study, a new habit typically took about two months to feel automatic, and over eight for some people. Missing a single day made no real difference. Just pick it up at the next cue.
examples:
  us:
    - The drive-through on the way home is a strong cue. Try a different route, and keep some almonds in the car. If you buy snacks in bulk, split them into small bags as soon as you unpack.
  intl:
    - For many people, a hot drink is the cue for a biscuit. Try having your tea in a different chair, with a few nuts or a clementine. At work, take the route that does not pass the cake table.
  south_asia:
    - Evening chai often calls for biscuits or namkeen. Keep the chai, and set roasted chana or makhana beside it. Put the mithai box out of sight, and ask for rotis to be served only when you request one.
  singapore:
    - The bakery and bubble tea shop at the MRT exit are placed there for a reason. Try the other exit. Turn off offers from delivery apps, and keep cut guava at eye level in the fridge for supper time.
conditions:
  prediabetes:
    - Prediabetes usually has no symptoms, so your body will not remind you about it. Let your home do the reminding. A fruit bowl and a pair of shoes by the door work every day, without nagging.
  type2:
    - Cues help with medicines too. Link each one to something that never moves, such as breakfast or brushing your teeth. A weekly pill box shows at a glance whether you have taken today’s tablets.
  insulin_start:
    - Give your insulin a fixed cue and a fixed home, out of children’s reach. Then make marking it in the app the last step of the routine. If you use two kinds, keep them apart and read the label each time.
action:
  text: Walk through your kitchen as if you were a visitor. Move one tempting food out of sight, and put one helpful thing where you cannot miss it.
  button: Plan my meals
  link: recipes
sources: [portion-size, habit-formation, dpp-lifestyle]
quiz:
  - question: What are the three parts of a habit?
    options: ["Goal, effort and result", "Hunger, meal and fullness", "Cue, routine and reward"]
    answer: C
    explanation: A cue starts the routine, and the reward teaches your brain to run it again.
  - question: You snack every night in front of the television. What is most likely to help?
    options: [Promising to be stricter, Moving the snacks and making tea instead, Eating a smaller dinner to make room]
    answer: B
    explanation: Changing the cue and keeping a reward works even when you are tired. A promise relies on willpower.
  - question: Which plan is most likely to become a habit?
    options: [After dinner I will put on my shoes, I will walk whenever I have time, I will be much more active]
    answer: A
    explanation: It is tied to something that already happens every day, so dinner does the reminding.
  - question: You miss one day of a new habit. What happens?
    options: [You are back at the beginning, You need to do double tomorrow, Very little if you carry on]
    answer: C
    explanation: One missed day makes no real difference to a growing habit. Pick it up at the next cue.
