week: 16
title: Keep it going
summary: Look at how far you have come, and plan the year ahead.
sections:
  - heading: Look back down the hill
    icon: trophy
    blocks:
      - Sixteen weeks ago, you finished a sentence that began “I want to be well so that I can…” Find it if you still have it. Is it still true? Has any of it started to happen?
      - Numbers tell only part of the story. Perhaps the stairs are easier, or your old drink now tastes too sweet. Perhaps you slipped and came back, which may be the most useful thing of all.
      - text: If you have not reached <goal weight>, you are in good company. The study gave people about six months, and many needed longer. Every bit that you keep off still helps. If you have reached it, holding steady is the new goal.
        audience: [weight_loss]
      - text: Your goal was to keep steady and well fed while you built new habits. That kind of success is quiet, because it looks like nothing happening. It still counts, and your body knows the difference.
        audience: [keep_steady]
  - heading: Do not wait to feel like it
    icon: battery-half
    blocks:
      - Motivation comes and goes like the weather. It was high when all this was new, and it will dip when progress levels off. That does not mean that anything is wrong.
      - diagram: habit-rise
        legend: [Motivation comes and goes, Habit keeps growing]
      - You do not feel inspired to brush your teeth. You just do it. The aim is for a few health habits to become that ordinary. On flat days, start anyway, and give it two minutes. The wish to continue often turns up after you begin.
      - Life will change as well. A new job, a move or a sore knee can knock out a routine overnight. When that happens, use the five steps from week 9 to build a new one.
  - heading: Choose your three anchors
    icon: boat
    blocks:
      - You do not have to keep up everything from every lesson. People who stay well for years tend to do a few simple things, on weekends as well as weekdays. Choose three that suit you.
      - steps:
          - One for food, such as a balanced plate at dinner or no sweet drinks at home.
          - One for movement, such as a walk after your main meal.
          - One for noticing, such as a look at your log every Sunday.
      - Keep them fresh. Try a new route or recipe each month, or sign up for a charity walk. Reward yourself with something other than food. Helping a friend to start is one of the best ways to keep going.
  - heading: Set a smoke alarm
    icon: notifications
    blocks:
      - Old habits come back slowly, so decide now what will get your attention. It might be a whole week without a walk, or sweet drinks back on the shopping list.
      - text: Weight makes a good alarm too. Pick a line about <weight 2> above where you are now. A small gain is much easier to turn round than a big one.
        audience: [weight_loss]
      - When your alarm rings, log for three days and read the lesson on slips again. All 16 lessons stay open, and so do your logs, tips and guides. Thank you for spending these weeks with us. You did this.
examples:
  us:
    - Put a date in the calendar, such as a local 5K walk or a state park trail in the fall. Plan an indoor option before the weather turns. Ask your health plan whether it covers visits with a dietitian.
  intl:
    - Put a date in the calendar, such as a charity walk or a day in the hills. Many towns have free weekly walking groups where nobody minds your pace. Plan an indoor option before the season changes.
  south_asia:
    - Put a date in the calendar, such as a hill walk or a family trip on foot through the old city. Join the morning regulars at your park, who will notice if you are missing. Plan an indoor option before the monsoon.
  singapore:
    - Put a date in the calendar, such as the Southern Ridges or one stretch of the Rail Corridor each month. Join a brisk-walking group at your community club. Ask your family doctor to add your three anchors to your health plan.
conditions:
  prediabetes:
    - Ask your doctor when to repeat your blood test. Once a year is usual. The benefit of these habits lasts. Ten years after the study began, the lifestyle group still had about a third less diabetes than the comparison group.
  type2:
    - Keep your regular checks. HbA1c is usually tested every three to six months, and your eyes, feet and kidneys about once a year. If you need more medicine one day, your effort was not wasted. Diabetes changes with time.
  insulin_start:
    - Your need for insulin can change as your habits do, so book a review and bring a report from this app. Ask your nurse to look at your injection sites. Keep up your eye, foot and kidney checks too.
action:
  text: Write down your three anchors and your smoke alarm. Then look through your 16 weeks, and book your next check-up.
  button: See my 16 weeks
  link: summary
sources: [dpp-follow-up, long-term-habits, ada-standards]
quiz:
  - question: Your motivation has dipped. What does that mean?
    options: [The programme has stopped working, You need a much harder goal, It is normal and habits can carry you]
    answer: C
    explanation: Motivation rises and falls for everyone. Small routines keep going while it is away.
  - question: Which plan is most likely to last for a year?
    options: [Three simple habits on most days, Every tip from all 16 lessons, Strict weekdays and free weekends]
    answer: A
    explanation: A few habits that fit your life, all through the week, outlast a long or strict list.
  - question: What is your “smoke alarm” for?
    options: [Telling you when you have failed, Catching a drift while it is small, Replacing your check-ups]
    answer: B
    explanation: It is a signal that you choose in advance, so that you can act early. You still need your check-ups.
  - question: You do not feel like walking today. What is worth trying?
    options: [Wait until you feel keen, Plan a double walk tomorrow, Start with just two minutes]
    answer: C
    explanation: The wish to continue often comes after you begin. If it does not, you have still kept the habit alive.
