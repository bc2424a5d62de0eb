week: 15
title: Family, friends and feasts
summary: How to say no to more food and yes to the people you love.
sections:
  - heading: Food is how we say “I love you”
    icon: heart
    blocks:
      - When your aunt puts another helping on your plate, she is not trying to harm you. She is saying that you matter to her. That is why refusing feels so rude, and why facts about carbs rarely help.
      - The trick is to accept the love and leave the food. Praise the dish. Ask how she makes it. Ask to take some home. Most hosts want to know that their effort was noticed, and there are many ways to show it.
  - heading: Have your words ready
    icon: chatbubble-ellipses
    blocks:
      - A good no is warm, short and the same each time. Long reasons invite a debate. You never have to share your health news unless you want to.
      - swaps:
          - {before: I am not allowed that, after: "It looks lovely. I am full, thank you"}
          - {before: I really should not, after: "No, thank you. I would love some tea"}
          - {before: "Oh, go on then", after: "Could I take a piece home?"}
      - Notice that “I should not” sounds like a request to be talked round. Say your line, smile, and then ask the other person a question. If they offer again, use the very same words. Most people stop by the third time.
  - heading: Go to the party
    icon: sparkles
    blocks:
      - Staying home is not the answer. Good company is good for your health. Just arrive with a plan.
      - steps:
          - Eat as usual that day, so that you are not starving.
          - Bring a dish that you love and that suits you.
          - Look at everything first. Choose what is special, and skip what you can have any day.
          - Fill one plate, then move away from the table.
          - Keep a glass of water in your hand. People rarely fill a busy hand.
      - warning: Feasts often run late, and dancing or alcohol can add to the risk of a low with insulin or a sulfonylurea. Carry fast sugar. Tell one person there that a low can look like being drunk.
        audience: [low_risk]
  - heading: Give your helpers a job
    icon: people
    blocks:
      - Some people push food. Others police it, and ask “Should you be eating that?” Both usually care and do not know how to help. So tell them, at a quiet moment and not across the table.
      - diagram: circle
        legend: [You, "A walking partner, a cook and a good listener"]
      - Ask for one clear thing. “Would you walk with me on Tuesdays?” works better than “Please support me.” To the food police, try “I know that you worry. It helps me more when you notice what I do well.”
      - If someone else cooks for you, invite them in. Show them the balanced plate, and choose one recipe together.
      - Remember to say thank you when someone gets it right. People repeat what gets noticed, and your changes may soon become theirs.
examples:
  us:
    - At a cookout or potluck, bring grilled vegetables or a bean salad. Choose between the bun, the potato salad and the pie. After a holiday dinner, be the one who suggests a walk or a game of catch.
  intl:
    - When there is cake at work, join in for the chat and take a thin slice or just a coffee. At a long family lunch, eat slowly and leave a little on your plate, since an empty one gets refilled.
  south_asia:
    - A host may offer three times, because the first two refusals are taken as good manners. Take a small first helping, so that you can accept a spoonful more. At weddings, start at the tandoor and salad counters, and choose one mithai.
  singapore:
    - At steamboat, choose the clear soup and load up on greens, mushrooms and tofu. When you go visiting, pick your one favourite kueh in each home and ask for plain tea. At a banquet, pass on the last noodle course.
conditions:
  prediabetes:
    - People may say, “But you are not even ill.” You can answer, “That is how I plan to keep it.” Your close relatives may share your risk, so encourage them to ask their own doctor about a test.
  type2:
    - Well-meaning friends may offer cures, from bitter gourd juice to costly powders. Thank them, and ask your pharmacist before you try any. Some clash with medicines, and none is a reason to stop yours.
  insulin_start:
    - Do not skip insulin because other people are around. Inject at the table or somewhere private, as you prefer. Show one or two people close to you the guide to lows, so that they know what to do.
action:
  text: Ask one person for one clear kind of help. Then say your “no, thank you” line aloud three times, so that it is ready when you need it.
  button: Find a dish to share
  link: recipes
sources: [social-support, dpp-lifestyle, ada-psychosocial]
quiz:
  - question: Your host offers a second helping. Which reply is most likely to work?
    options: [I really should not, "It was delicious. I am full, thank you", My doctor would be cross with me]
    answer: B
    explanation: It gives the praise that your host hopes for, and a clear no that leaves nothing to argue with.
  - question: Which request is easiest for someone to act on?
    options: [Please be more supportive, Stop me if I eat badly, "Will you walk with me on Tuesdays?"]
    answer: C
    explanation: One clear job tells them just what to do, and it does not turn them into the food police.
  - question: What is a good first move at a buffet?
    options: [Look at everything before you choose, Take a little of every dish, Sit close to the food]
    answer: A
    explanation: A look round lets you save your plate for the dishes that are really special.
  - question: A relative keeps commenting on your plate. What helps most?
    options: [Eating before they arrive, Arguing it out at the table, Avoiding family meals, Telling them later what would help]
    answer: D
    explanation: They probably care and do not know how to show it. A quiet word gives them a better way.
