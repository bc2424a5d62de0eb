week: 12
title: Come back from a slip
summary: Everyone slips. What counts is how soon you return.
sections:
  - heading: Slips are part of the route
    icon: trail-sign
    blocks:
      - A cold, a deadline, a houseful of guests. Suddenly it has been nine days since you took a walk or opened this app. If that has not happened to you yet, it will. It happens to everyone, including the people who do best in the end.
      - diagram: slip-path
        legend: [What progress really looks like, A slip and a fresh start]
      - When you miss a turning, a map app does not sigh or send you home to begin again. It finds a route from where you are. That is the whole skill for this week.
  - heading: Beware the second step
    icon: footsteps
    blocks:
      - One big meal or one idle week does very little harm. The trouble comes from what we tell ourselves next. “I have broken it now, so I may as well carry on until Monday.”
      - Try the sums. You eat about 90 meals a month. If five of them go astray, the other 85 still count in full.
      - If you dropped one egg, you would not throw the rest of the box on the floor. The next choice is always a fresh one, and it is never more than a few hours away.
      - The opposite mistake is to punish yourself. Skipping meals or doing double exercise leaves you hungry and sore, which sets up the next slip. There is no debt to repay. Just go back to normal.
      - warning: Making up for a slip by fasting or exercising hard can cause a low with insulin or a sulfonylurea. Never take extra medicine to cancel out a meal.
        audience: [low_risk]
  - heading: Your way back
    icon: refresh
    blocks:
      - steps:
          - Name it plainly. “I slipped. That is normal.”
          - Restart at the very next meal, not next week.
          - Do one easy thing today, such as a five-minute walk.
          - Ask what set it off, and what you could try next time.
          - Tell someone who is on your side.
      - You do not need to fill in the missing days in your log. Start with today. If you have been ill or away for a while, begin at about half your usual activity and build up again.
  - heading: Plan a rainy-day version
    icon: umbrella
    blocks:
      - Most slips can be seen coming. Some follow hard feelings, such as boredom or worry. Just as many follow happy times, such as trips and festivals. Which kind catches you?
      - Give each habit a tiny version that you could manage on your worst day. It will not do much for your body, but it keeps your place in the book.
      - swaps:
          - {before: A 30-minute walk, after: To the corner and back}
          - {before: Logging every meal, after: Logging dinner only}
          - {before: Cooking from scratch, after: Frozen vegetables and tinned beans}
      - text: A jump on the scale after a few days off is mostly water. Give it a week of normal days before you read anything into it. Flat spells of several weeks are normal too.
        audience: [weight_loss]
examples:
  us:
    - The stretch from Thanksgiving to New Year’s is about five weeks long, but it holds only a handful of real feasts. Enjoy those, and keep the days between them ordinary. Send the leftover pie home with your guests.
  intl:
    - The first day home from a holiday decides a lot. Before you leave, put soup and vegetables in the freezer. Then your first meal back is an ordinary one, and the holiday does not drift on for another fortnight.
  south_asia:
    - Wedding season, Diwali or Eid can run on for weeks once the sweet boxes arrive. Choose your real feast days, and keep the meals between them simple. Share the boxes with neighbours while they are still fresh.
  singapore:
    - Between Christmas, Chinese New Year, Hari Raya and Deepavali, there is always a tin of pineapple tarts or kueh open. Enjoy them while visiting. Once the visits end, bring the rest to the office and return to your usual orders.
conditions:
  prediabetes:
    - Your risk is shaped over years, and a bad fortnight cannot undo three good months. People in the prevention study slipped as well. Ten years on, they still had less diabetes than the comparison group.
  type2:
    - When habits slip, medicines and appointments often slip with them. Make those the part that you always keep. Please do not cancel a check-up because you fear the result. That is when it is most useful.
  insulin_start:
    - Insulin has no rainy-day version. Keep taking it as prescribed, even when everything else slides. If you miss a dose, do not double the next one. Ask your care team or pharmacist what to do.
action:
  text: Write a comeback card. Put down your most likely slip, the tiny version of your main habit, and the first thing that you will do afterwards. Keep it in your wallet.
  button: Log one small thing
  link: log-activity
sources: [dpp-lifestyle, dpp-follow-up, habit-formation]
quiz:
  - question: You overate at Friday lunch. When is the best time to restart?
    options: [On Monday morning, After a day of eating very little, At your next meal]
    answer: C
    explanation: The sooner you return to normal, the smaller the slip. There is nothing to repay first.
  - question: What usually turns a slip into a long break?
    options: [Deciding that all is lost, The sugar in that one meal, Logging what happened]
    answer: A
    explanation: One meal does little. The thought “I may as well carry on” is what keeps a slip going.
  - question: What is a tiny version of a habit for?
    options: [It gives the same benefit in less time, It keeps the habit alive on hard days, It makes up for missed days]
    answer: B
    explanation: Walking to the corner keeps the routine in place, so it is easy to build up again.
  - question: You have not logged for two weeks. What should you do first?
    options: [Fill in the gap from memory, Begin the programme again, Wait for a more typical week, Log something today]
    answer: D
    explanation: Start from where you are. The gap does not need fixing, and all that you learned is still yours.
