week: 7
title: Get stronger
summary: Build up your minutes, and give glucose more places to go.
sections:
  - heading: Muscle is your glucose store
    icon: barbell
    blocks:
      - After a meal, much of the glucose in your blood ends up in your muscles. The more you use them, the more room they have for it.
      - From middle age, we lose a little muscle every year unless we ask it to stay. Happily, it listens at any age. Even people in their nineties have grown stronger in eight weeks of supervised training. The reward shows up in daily life, in easier stairs, lighter shopping bags and steadier feet.
  - heading: Four moves, no gym
    icon: body
    blocks:
      - You need a firm chair, a wall and about ten minutes. March on the spot first to warm up. Then do each move 8 to 12 times, slowly.
      - steps:
          - Sit to stand. Set the chair against a wall. Stand up, then lower yourself gently. Use your hands if you need to.
          - Wall press. Put your palms on the wall at chest height. Bend your elbows to lean in, then push away.
          - Heel raise. Hold the back of the chair. Rise onto your toes, pause, and come down.
          - Bottle row. Lean on the chair with one hand. With the other, pull a full water bottle up to your ribs.
      - Breathe out as you push or pull, and never hold your breath. The last two should feel like work. When 12 feels easy, add a second round. Do this two or three times a week, with a rest day in between.
  - heading: Climb one stair at a time
    icon: trending-up
    blocks:
      - Keep your walks going, and keep building towards <activity goal> a week. You can go more often, go for longer, or go a little faster. Change just one of those each week.
      - diagram: staircase
        legend: [A few more minutes each week, Your weekly goal]
      - Try not to let more than two days pass without moving. The boost that activity gives to insulin fades after about that long, so a little and often beats one big weekend effort.
      - Bored with your route? Walk briskly to one lamp post, then easily to the next. Or try tai chi or yoga, which train your balance as well.
  - heading: Good ache, bad pain
    icon: shield-checkmark
    blocks:
      - A dull ache in the muscles a day or two later is normal, and it fades as you get used to the moves. Sharp pain, a swollen joint or dizziness means stop. Chest pain needs urgent help.
      - warning: Ask your doctor before strength work if you have diabetic eye disease, heart trouble, very high blood pressure or a foot sore. Ask too if you are pregnant or have had recent surgery.
      - warning: A longer or harder session can cause a low that night if you take insulin or a sulfonylurea. Keep fast sugar with you and beside your bed.
        audience: [low_risk]
examples:
  us:
    - Soup cans make good first weights, and a full gallon jug is a solid next step. Senior centers, parks departments and the Y often run low-cost strength classes. Some health plans pay for them, so it is worth asking.
  intl:
    - Tins from the cupboard make good first weights, and a bag of books is a solid next step. Many parks have free outdoor equipment. Digging the garden and carrying the shopping home count as strength work too.
  south_asia:
    - Two packets of dal make good first weights, and a small bag of atta is a solid next step. Slow surya namaskar builds strength too, and it can be done with a chair. Many parks now have an open gym.
  singapore:
    - Most HDB estates have a fitness corner with rails and gentle machines. Community clubs run tai chi and resistance-band classes. Or leave the lift two floors early, hold the handrail and climb the rest of the way.
conditions:
  prediabetes:
    - Walking and strength work help insulin in different ways, so together they do more than either alone. If the scale is standing still, notice your belt and your breath on the stairs. They often change first.
  type2:
    - Blood sugar sometimes rises for a short while after hard effort, because the liver releases fuel. That does not mean it has harmed you. Over the months, regular strength work tends to bring HbA1c down.
  insulin_start:
    - Insulin can be absorbed faster from a limb that is about to work hard. Ask your nurse where to inject on active days. If lows keep following exercise, tell your care team, so they can adjust your plan.
action:
  text: Do the four moves on two days this week, with a rest day between. Count how many sit-to-stands feel comfortable, and try again in a month.
  button: Log activity
  link: log-activity
sources: [ada-activity, who-activity, strength-at-ninety]
quiz:
  - question: How often should you do strength moves?
    options: [Every day without a break, Two or three times a week, About twice a month]
    answer: B
    explanation: Muscles grow stronger while they rest, so two or three sessions with a day between works well.
  - question: How should you breathe as you push or lift?
    options: [Breathe out, Hold your breath, Take quick shallow breaths]
    answer: A
    explanation: Breathe out with the effort. Holding your breath can send your blood pressure up sharply.
  - question: Which feeling is a reason to stop?
    options: [Effort on the last two lifts, A dull ache the next day, Feeling warm, A sharp pain in a joint]
    answer: D
    explanation: Effort, warmth and a mild ache are normal. Sharp pain is a signal to stop.
  - question: Why spread activity across the week?
    options: [Its boost to insulin fades in about two days, Only the first ten minutes count, Long walks do not use glucose]
    answer: A
    explanation: Every minute counts, but the effect wears off. Moving at least every other day keeps it topped up.
