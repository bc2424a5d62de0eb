week: 14
title: Turn down the stress
summary: Why worry raises blood sugar, and a one-minute way to settle.
sections:
  - heading: An old alarm in a new world
    icon: alarm
    blocks:
      - When your brain senses danger, it gets you ready to run. Your heart speeds up, your muscles tighten, and your liver pours glucose into your blood for fuel.
      - That is perfect for escaping a wild animal. But the same alarm rings for a bill, a traffic jam or a sick parent. You sit still, and the fuel has nowhere to go.
      - Stress has a second way in, too. It steals sleep, cancels walks and sends us looking for comfort food. You cannot remove it from your life. You can learn to switch the alarm off sooner.
  - heading: Spot your early signs
    icon: eye
    blocks:
      - Stress is easiest to settle while it is still small. Most people have a first sign that shows up well before they notice the feeling.
      - bullets:
          - In your body, it may be a tight jaw, raised shoulders or a headache.
          - In your mind, it may be the same worry going round and round.
          - In your actions, it may be snapping at people or opening the fridge again.
      - If you are not sure of yours, ask someone who lives with you. They will know.
      - Notice when it tends to come, too. If every Monday morning is a rush, five minutes of getting ready on Sunday may do more than any cure.
  - heading: One minute of slow breathing
    icon: leaf
    blocks:
      - Your breath is the part of the alarm that you can steer. A long, slow breath out tells your heart that the danger has passed. Try it now.
      - diagram: breath-wave
        legend: [In through your nose for four, Out gently for six]
      - steps:
          - Sit back, and let your shoulders drop.
          - Breathe in for a count of four, and let your belly rise.
          - Breathe out for a count of six, as if cooling soup.
          - Do this six times. If you feel light-headed, breathe normally.
      - Practise when you are calm, so that it is there when you need it. A brisk walk works too. It uses the fuel in the way that your body expected.
      - warning: A low can feel just like nerves, with shaking, sweating and a racing heart. With insulin or a sulfonylurea, rule out a low first. If you cannot check, treat it as one.
        audience: [low_risk]
  - heading: Lighten the load
    icon: people
    blocks:
      - Write your worries down and sort them into two piles. For those that you can do something about, choose one small step. For the rest, look for comfort. Talk to a friend, pray, garden, or play some music.
      - Then find one thing to drop or hand over this week. “I cannot take that on right now” is a full answer.
      - Looking after your health can be a strain in itself. If you feel worn out by it, or worry fills most of your days, tell your doctor. Support helps, and asking for it is common.
examples:
  us:
    - Use red lights and hold music as your cue for six slow breaths. If medical bills are part of the worry, ask your pharmacist about generics and assistance programs. Calling 211 can connect you with local help.
  intl:
    - Use the kettle or the bus queue as your cue for six slow breaths. Read the news once a day, and not in bed. Take your lunch break away from your desk, among trees if there are any nearby.
  south_asia:
    - Caring for parents, children and guests can leave no minute for you. Claim ten before the house wakes, for slow pranayama, prayer or quiet chai by the window. Hand one daily job to someone else in the family.
  singapore:
    - Use the MRT ride as your cue, with slow breaths from one station to the next. Mute the work chat during dinner. At the weekend, an hour at a reservoir or in the Botanic Gardens is free.
conditions:
  prediabetes:
    - Hearing the word prediabetes can be a worry in itself. Remember that it changes slowly, and you have time. You have already spent three months doing the things that are known to help most.
  type2:
    - Diabetes asks something of you every day, with no holidays. Feeling fed up with that is so common that it has a name, diabetes distress. In one trial, a short course in handling stress also brought HbA1c down a little.
  insulin_start:
    - It is natural to worry about needles or lows. Take a few slow breaths before you inject, to relax. If fear ever makes you skip insulin or eat extra just in case, tell your nurse. They hear it often and can help.
action:
  text: Take six slow breaths once a day, tied to something that you already do. Then use them once for real, when you notice your early sign.
  button: Log a calming walk
  link: log-activity
sources: [stress-management, ada-psychosocial]
quiz:
  - question: How can stress raise blood sugar when you have not eaten?
    options: [The liver releases stored glucose, Tense muscles turn into sugar, Fast breathing thickens the blood]
    answer: A
    explanation: Stress hormones tell the liver to release fuel, so that you are ready to run.
  - question: Which way of breathing is most calming?
    options: [Quick and deep, Holding each breath as long as you can, Slow with a longer breath out]
    answer: C
    explanation: A long, gentle breath out slows the heart. Try in for four and out for six.
  - question: When is the best time to practise?
    options: [Only in a crisis, Every day while you are calm, Only when you have a free hour]
    answer: B
    explanation: One calm minute a day makes the skill easy to find when you really need it.
  - question: Someone who uses insulin suddenly feels shaky and anxious. What comes first?
    options: [A brisk walk, Ten minutes of slow breathing, A lie-down, Checking for a low]
    answer: D
    explanation: A low can feel just like stress, and it needs sugar quickly. Check first, or treat it as a low.
