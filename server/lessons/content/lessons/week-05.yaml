week: 5
title: Move a little more
summary: Start where you are. Ten minutes after a meal is plenty.
sections:
  - heading: The best ten minutes of the day
    icon: walk
    blocks:
      - Blood sugar is usually at its highest about an hour after you start eating. If your muscles are working then, they use some of that glucose as it arrives.
      - In one study, people with type 2 diabetes tried two plans. One was a 30-minute walk at any time of day. The other was ten minutes after each meal. The short walks did more for their after-meal blood sugar, above all after dinner.
      - diagram: two-curves
        legend: [Blood sugar after dinner and the sofa, After dinner and a ten-minute walk]
  - heading: How hard is hard enough?
    icon: speedometer
    blocks:
      - Use the talk test. If you can sing, you can go a little faster. If you can say only a few words, ease off. In between, you are warm and breathing harder, but you can still chat. That is called moderate, and it is all you need.
      - diagram: effort-dial
        legend: [Easy. You can sing, Just right. You can talk but not sing, Hard. You can say only a few words]
      - Dancing, cycling, swimming and brisk housework all count. If your knees or balance trouble you, try walking in water or marching in a chair. The best activity is one that you would happily do again tomorrow.
  - heading: Start from where you are
    icon: trending-up
    blocks:
      - Your goal is <activity goal> a week, but that is where you are heading. It is not where you have to begin. Look at what you did last week and add a little.
      - steps:
          - Hardly active now? Try five to ten minutes on most days.
          - Already walking sometimes? Make it 15 minutes on five days.
          - Each week, add about five minutes to your outings.
      - Long spells of sitting matter too. Every half hour, get up for about three minutes. Fill the kettle, water a plant, or pace while you are on the phone.
      - No time? Look for minutes that are already there. Walk while you wait for someone. Take one flight of stairs before the lift. Carry the shopping in two trips. Small pieces add up, and your muscles do not mind how they arrive.
  - heading: Move safely
    icon: shield-checkmark
    blocks:
      - Gentle walking is safe for most people. Wear socks and shoes that fit well, carry water, and start slowly. Ask your doctor first if you have heart, eye or foot problems, or you are pregnant. Rest on days when you are ill.
      - warning: Stop if you have chest pain or pressure, feel faint, or are far more breathless than usual. If it is severe or does not ease within a few minutes, call <emergency number>.
      - warning: With insulin or a sulfonylurea, activity can cause a low, even hours later. Carry fast sugar every time, and ask your care team whether you need a snack first.
        audience: [low_risk]
examples:
  us:
    - No sidewalks nearby? Many malls open early for walkers, and school tracks are often free in the evening. Walk every aisle of the grocery store before you shop. At home, march in place through the commercials or between episodes.
  intl:
    - Turn an errand into a walk by going on foot for bread or the post. Meet a friend for a stroll in place of a coffee. On dark, wet evenings, three favourite songs in the kitchen make ten minutes.
  south_asia:
    - A stroll after meals is an old tradition, known to many as shatapavali. Bring it back, on the terrace or around the colony. Go early or late in the hot months. When the air is bad, walk indoors.
  singapore:
    - Beat the heat on a park connector before nine or after sunset. When it pours, use the sheltered linkways or a mall. Choose a coffee shop two blocks further away, and the walk home comes right after your meal.
conditions:
  prediabetes:
    - Activity protects you in its own right. In the prevention study, people who reached the activity goal lowered their risk of diabetes even when the scale did not move as planned. Every walk counts.
  type2:
    - Diabetes can dull the feeling in your feet, so a blister may not hurt. Look at both feet every day, including between the toes. Show any sore, redness or swelling to a doctor or nurse within a day.
  insulin_start:
    - Ask your care team what your blood sugar should be before you set out. Never exercise during a low, or to bring down a very high reading. Carry a card that says you use insulin.
action:
  text: Pick one meal. Walk or move for ten minutes after it, on five days this week. Leave your shoes by the door as a reminder.
  button: Log activity
  link: log-activity
sources: [ada-activity, walking-after-meals, sitting-breaks, dpp-weight-activity]
quiz:
  - question: How can you tell that you are at a moderate pace?
    options: [You can talk but not sing, You can say only a few words, Your muscles ache the next day]
    answer: A
    explanation: Moderate means warm and breathing harder, but still able to chat. It does not need to hurt.
  - question: When does a short walk do most for the rise from a meal?
    options: [An hour before it, Just before bed, Soon after it]
    answer: C
    explanation: Soon after a meal, your muscles can use the glucose just as it reaches your blood.
  - question: You have not been active for years. What is a good first week?
    options: [The full weekly goal straight away, Five to ten minutes on most days, One long walk on Sunday]
    answer: B
    explanation: Short and often is safer and easier to repeat. Add about five minutes each week.
  - question: You feel pressure in your chest during a walk. What do you do?
    options: [Slow down and finish the route, Drink water and carry on, Stop and get help if it does not ease]
    answer: C
    explanation: Always stop. Call <emergency number> if it is severe or lasts more than a few minutes. Even if it passes, tell a doctor that day.
