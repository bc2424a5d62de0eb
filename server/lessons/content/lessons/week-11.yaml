week: 11
title: Talk back to harsh thoughts
summary: The voice in your head can be a critic or a coach.
sections:
  - heading: Same cake, two endings
    icon: git-branch
    blocks:
      - Two people each eat a slice of cake at work. The first thinks, “I have ruined it. I always do.” She feels low, skips her walk and eats whatever she finds that night.
      - The second thinks, “That was nice. Dinner as usual.” She gets on with her day.
      - diagram: fork
        legend: ["“I have ruined it” leads further away", "“Dinner as usual” leads back"]
      - The cake was the same. The difference was one sentence. Thoughts like these arrive so fast that they feel like facts. They are really guesses, and you are allowed to check them.
  - heading: Know the usual suspects
    icon: search
    blocks:
      - Unhelpful thoughts are not very original. Most people have one or two favourites that come round again and again. Which of these sounds like you?
      - bullets:
          - All or nothing. “If I cannot walk for half an hour, there is no point.”
          - Name-calling. “I am just lazy.”
          - Fortune-telling. “My father had bad diabetes, so I will too.”
          - Comparing. “Everyone else is doing better than me.”
          - Permission slips. “It has been a hard day, so this does not count.”
      - Listen for the words always, never and should. They are a good sign that the critic has taken the microphone.
  - heading: Catch it, check it, change it
    icon: chatbubbles
    blocks:
      - steps:
          - Catch it. When your mood drops, ask what you just said to yourself.
          - Check it. Is it completely true? Would you say it to a friend?
          - Change it. Find a sentence that is both true and kind, and that points to a next step.
      - This is not about pretending that all is well. “I am perfect” is no more true than “I am hopeless.” Aim for fair.
      - swaps:
          - {before: I never stick to anything, after: "I missed two days, and I can go today"}
          - {before: I have no time to exercise, after: I have ten minutes after lunch}
          - {before: I deserve a treat, after: "I deserve a rest. What would really help?"}
  - heading: Kindness is not going soft
    icon: heart
    blocks:
      - Many people fear that they will give up if they stop scolding themselves. It seems to work the other way. Shame makes us hide from the log, the scale and the doctor. Kindness makes it safe to look.
      - In a small trial, people with diabetes spent eight weeks learning to treat themselves more kindly. They felt less distressed, and their blood sugar improved as well.
      - If you have felt down or lost interest in things for two weeks or more, tell your doctor. It is common, and it can be treated. If you think of harming yourself, call <emergency number> or a crisis line now.
examples:
  us:
    - After a holiday weekend, the critic says, “I blew it, so I will start again in the new year.” The coach says, “That was three days out of a whole month. Tonight I will make a regular dinner and walk the dog.”
  intl:
    - After a week away, the critic says, “All that work is undone, so why bother?” The coach says, “I enjoyed my holiday, and I still know everything that I learned. Today I will buy vegetables and take my usual walk.”
  south_asia:
    - The critic says, “Everyone in my family has sugar, so it is my fate.” The coach says, “It does run in my family. That is why my habits matter. I know things now that my parents were never told.”
  singapore:
    - The critic says, “I eat outside for every meal, so there is no way.” The coach says, “There are thirty stalls here, and I already know three good orders. Today I will ask for less rice and add a vegetable.”
conditions:
  prediabetes:
    - Two opposite thoughts are common. One is “It is only borderline, so it does not matter.” The other is “I will get diabetes anyway.” The fair version sits between them. Your risk is real, and you can lower it.
  type2:
    - A blood sugar result is information, not a school mark. Sleep, illness and stress all move it, even when you do everything as planned. Try saying “high” or “in range” in place of “bad” or “good”.
  insulin_start:
    - Many people think, “Insulin means that I have failed” or “This is the beginning of the end.” Neither is true. Type 2 diabetes changes over time. Insulin protects your eyes, kidneys and nerves, and many people feel more energetic on it.
action:
  text: Catch one harsh thought each day and write it down. Beside it, write what you would say to a good friend. Then read that second sentence aloud.
  button: See how far I have come
  link: summary
sources: [self-compassion, ada-psychosocial, dpp-lifestyle]
quiz:
  - question: What kind of thought is “I ate one biscuit, so today is ruined”?
    options: [All or nothing, Comparing, A permission slip]
    answer: A
    explanation: It allows only perfect or ruined. Nearly every real day is somewhere in between.
  - question: Which is the most useful answer to “I am just lazy”?
    options: [I am brilliant at everything, I must stop being so lazy, I was tired today and I can walk tomorrow]
    answer: C
    explanation: It is true, it is kind, and it has a next step. Empty praise and more scolding have none of those.
  - question: What does being kind to yourself tend to do?
    options: [It makes you lower your goals, It makes it easier to try again, It helps mood but nothing else]
    answer: B
    explanation: Without shame, it is easier to look at what happened and take the next step.
  - question: You have felt down for more than two weeks. What is the best step?
    options: [Wait until your numbers improve, Tell your doctor, Set yourself stricter goals]
    answer: B
    explanation: Lasting low mood is common and treatable. You do not have to think your way out of it alone.
