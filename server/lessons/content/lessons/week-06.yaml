week: 6
title: Make calories count
summary: Why some foods keep you going for hours, and others vanish.
sections:
  - heading: Your stomach cannot count
    icon: restaurant
    blocks:
      - A calorie is a measure of the energy in food. Carbs tell you what a meal will do to your blood sugar today. Calories, over weeks and months, shape your weight.
      - Your stomach knows nothing about either. It mostly notices how much room a meal takes up. Foods full of water and fibre take up a lot. Foods full of oil and sugar take up very little.
      - The bars below show how much of each food you get for the same energy. It is the difference between a heaped bowl and a spoonful.
      - bars:
          - {caption: Tomatoes, value: 550}
          - {caption: Apple, value: 190}
          - {caption: Cooked lentils, value: 85}
          - {caption: Potato crisps, value: 19}
          - {caption: Cooking oil, value: 11}
        unit: Grams of food for 100 calories
  - heading: A small gap is enough
    icon: trending-down
    audience: [weight_loss]
    blocks:
      - To move towards <goal weight>, you need a little less energy than you use. A few hundred calories a day will do it. That might be one sweet drink and two spoons of oil.
      - Going hungry tends to backfire. Skip lunch, and by evening you will eat whatever is nearest. Keep your meals, and trim the things that you will hardly miss. If weight falls off without effort, or you are very thirsty as well, see your doctor.
  - heading: Enough, and of the right kind
    icon: heart
    audience: [keep_steady]
    blocks:
      - Your aim is to stay well fed. So when you cut back on sweet drinks or white rice, put something nourishing in their place. Nuts, seeds, avocado, tofu and beans give you energy with only a small rise in blood sugar.
      - Eat regular meals, and add a snack if you are hungry between them. If your appetite is poor, or your clothes are getting loose, tell your doctor.
  - heading: Where calories hide
    icon: search
    audience: [weight_loss]
    blocks:
      - Fat has more than twice the calories of carbs or protein, gram for gram. One tablespoon of any oil has about 120. That is true of olive oil too, though it is kinder to your heart than butter or ghee.
      - swaps:
          - {before: Pouring oil from the bottle, after: Measuring it with a spoon}
          - {before: Deep-fried, after: "Grilled, steamed or baked"}
          - {before: A creamy sauce, after: "Tomato, herbs and spices"}
      - Packaged snacks and ready meals are made to go down quickly. In one careful study, people ate about 500 more calories a day on those foods than on simple meals. They did not report enjoying them any more. You need not cook everything from scratch. Tinned beans, frozen vegetables and plain oats are just as quick, and they keep you going.
  - heading: Let good fats work for you
    icon: nutrition
    audience: [keep_steady]
    blocks:
      - Fat has more than twice the calories of carbs or protein, gram for gram. One tablespoon of any oil has about 120. That makes it a handy way to get enough energy without raising your blood sugar. Olive oil and other plant oils are kinder to your heart than butter or ghee.
      - swaps:
          - {before: Toast with jam, after: Toast with nut butter}
          - {before: A glass of juice, after: Fruit and a handful of nuts}
          - {before: Plain crackers, after: Lentil soup with a swirl of olive oil}
      - Packaged snacks go down quickly and leave little behind. Simple foods bring protein, iron and fibre along with their energy. Tinned beans, frozen vegetables and plain oats are just as quick, and they keep you going.
  - heading: Give fullness time to arrive
    icon: time
    blocks:
      - The message from your gut to your brain is slow. It can take around 20 minutes, and many meals are over in ten.
      - If you are always the first to finish, try matching the slowest eater at the table. Foods that need chewing help too. An apple takes ten minutes to eat, while its juice is gone in ten seconds.
      - steps:
          - Before you eat, ask how hungry you are, from one to ten.
          - Include some protein. It keeps you satisfied the longest.
          - Halfway through, put down your spoon and ask again.
          - Finish when you feel comfortable. If you are still hungry, have more.
      - warning: Smaller or later meals can cause a low with insulin or a sulfonylurea. Do not skip meals, and tell your care team if you are eating less than before.
        audience: [low_risk]
      - warning: Avoid crash diets and very low-carb eating while you take an SGLT2 inhibitor. They raise the risk of ketoacidosis, a dangerous build-up of acid.
        audience: [sglt2]
examples:
  us:
    - A large blended coffee drink can hold 400 calories and leave you hungry by ten. For about the same energy, you could have a bowl of oatmeal with berries and walnuts. That breakfast will carry you to lunch.
  intl:
    - A pastry and a sweet latte can hold 500 calories and leave you hungry within two hours. For about the same energy, you could have a big bowl of lentil soup, seeded bread and a pear.
  south_asia:
    - Two samosas can hold 500 calories and still feel like a snack. For about the same energy, you could have two phulkas, dal, sabzi and salad. That meal brings protein and fibre too, so it will carry you for hours.
  singapore:
    - A plate of char kway teow can hold over 700 calories, much of it from oil. For about the same energy, you could have sliced fish or tofu soup with bee hoon and greens, then fruit and nuts later on.
conditions:
  prediabetes:
    - No single diet is best for preventing diabetes. The ones that work have a lot in common. They use plenty of vegetables, beans and whole grains, and few sweet drinks. Choose the version that tastes like home.
  type2:
    - Diabetes raises the risk of heart disease, so the kind of fat matters. Favour nuts, seeds and plant oils over butter, ghee and fatty meat. If a medicine has shrunk your appetite, eat your protein first.
  insulin_start:
    - Some people gain a little weight on insulin, because the body stops losing sugar in the urine. Never skip or cut insulin to control your weight. If it worries you, tell your care team. They have other ways to help.
action:
  text: At one meal each day, pause halfway for a full minute. Ask how hungry you still are. Note which meals keep you satisfied the longest.
  button: Open my food diary
  link: food-diary
sources: [ada-nutrition, processed-food, usda-foods]
quiz:
  - question: Gram for gram, which has the most calories?
    options: [Sugar, Protein, Starch, Fat]
    answer: D
    explanation: Fat has about 9 calories a gram. Sugar, starch and protein each have about 4.
  - question: Which is likely to keep you satisfied the longest?
    options: [Lentil soup, A fruit smoothie, Plain crackers]
    answer: A
    explanation: Lentil soup has protein, fibre and water together. Drinks and refined starch pass through quickly.
  - question: How does olive oil compare with butter?
    options: [It has about half the calories, It is kinder to the heart but still rich, It raises blood sugar more]
    answer: B
    explanation: Olive oil is a better kind of fat, but a tablespoon still has about 120 calories.
  - question: Why does it help to eat slowly?
    options: [Chewing burns off much of the meal, You absorb fewer carbs, Fullness takes time to reach your brain]
    answer: C
    explanation: The signal can take around 20 minutes. Slowing down lets you notice when you have had enough.
