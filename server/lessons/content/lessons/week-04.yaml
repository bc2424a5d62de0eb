week: 4
title: Know your carbs
summary: Where they are, how many suit you, and which ones are kindest.
sections:
  - heading: Carbs are not the enemy
    icon: nutrition
    blocks:
      - Carbohydrate is the part of food that raises blood sugar most. It comes in three kinds. Sugar is in sweets, fruit and milk. Starch is in grains, potatoes and beans. Fibre is the kind that you cannot digest, and it slows the other two down.
      - Starch does not taste sweet, but it is a long chain of glucose. Your body unclips that chain within minutes. This is why a big bowl of plain rice can raise blood sugar more than a biscuit does.
      - bars:
          - {caption: A cup of cooked rice, value: 45}
          - {caption: A can of cola, value: 38}
          - {caption: A medium banana, value: 27}
          - {caption: A slice of white bread, value: 12}
          - {caption: A cup of raw broccoli, value: 6}
        unit: Grams of carbs
  - heading: Spread them through the day
    icon: time
    blocks:
      - Your daily carb target in Steadyleaf is <daily carbs>. It is a starting point, and a dietitian or coach may suggest a different one.
      - Think of a sink with a slow drain. Pour in a whole bucket and it overflows. Pour the same water a jug at a time and it copes. Three similar meals are easier on your body than two tiny ones and a feast.
      - Some foods hardly fill the sink at all. Leafy greens, cucumber, mushrooms, tofu, eggs, fish and nuts have few carbs or none. When you have had your share of starch and are still hungry, these are the ones to reach for.
      - Nobody hits their target exactly. Being close on most days is enough, and there is no prize for being far under it.
      - figures:
          - {value: <meal carbs>, caption: or so at each main meal}
          - {value: <daily carbs>, caption: "in a day, with snacks"}
  - heading: Choose the slow ones
    icon: leaf
    blocks:
      - The closer a food is to how it grew, the more slowly it tends to digest. Grinding and juicing do your stomach’s work in advance.
      - swaps:
          - {before: Fruit juice, after: The whole fruit}
          - {before: Sweet cereal, after: Rolled oats with nuts}
          - {before: All white rice, after: Rice mixed with beans or barley}
      - Drinks are the fastest carbs of all, and they do not fill you up. If you change only one thing, change what you drink. Honey, jaggery and brown sugar may sound gentler, but your body treats them much like white sugar.
      - Company matters as well. Carbs eaten alone arrive in a rush. The same carbs with protein, vegetables or a little fat arrive more slowly. So have your apple with a few nuts, and your rice with beans and greens.
  - heading: Read a label in ten seconds
    icon: barcode
    blocks:
      - steps:
          - Find the serving size, and compare it with what you really eat.
          - Read the carbohydrate line. It already includes the sugars.
          - Check the fibre. Between two similar foods, pick the one with more.
      - Be wary of “no added sugar” on the front. A sugar-free biscuit is still made of flour.
      - warning: Cutting carbs can cause lows with insulin or a sulfonylurea, so talk to your care team before a big change. Sugar that treats a low is medicine. Never hold it back to meet a target.
        audience: [low_risk]
      - warning: Do not go very low-carb or “keto” while you take an SGLT2 inhibitor. It can cause ketoacidosis, a dangerous build-up of acid, even when blood sugar looks fine.
        audience: [sglt2]
examples:
  us:
    - A medium bagel has more carbs than four slices of bread. A 20-ounce soda has about 65 g, which is more than a whole meal. Try an English muffin with peanut butter, and sparkling water with lime.
  intl:
    - A restaurant bowl of pasta can hold two or three cups, at about 40 g of carbs each. A glass of orange juice has about 25 g. Try a smaller bowl with a salad, and eat the orange.
  south_asia:
    - One medium roti has roughly 15 to 20 g of carbs, and a katori of rice about 30 g. Poha, upma, idli and dosa are starchy too. Give them a partner, such as sambar, sprouts or a besan chilla.
  singapore:
    - The rice in one plate of chicken rice has roughly 60 g of carbs or more, and a kopi adds about 20 g. Ask for half rice and extra cucumber. For packet drinks, look for Nutri-Grade A or B.
conditions:
  prediabetes:
    - You do not need to count every gram for life. Count for one week, to train your eye. Sweet drinks are closely linked with type 2 diabetes, so they are the best place to start.
  type2:
    - Two people can eat the same food and get different rises. Many find that breakfast is their most sensitive meal. If mornings are hard for you, try moving some of its carbs to lunch.
  insulin_start:
    - On fixed doses of insulin, steady carbs matter more than few carbs. Aim for a similar amount at the same meal each day. Match insulin to food only if your care team has taught you how.
action:
  text: Look through your diary for the food or drink that brings you the most carbs. Try one slower choice in its place on at least four days.
  button: Open my food diary
  link: food-diary
sources: [ada-nutrition, carb-quality, usda-foods]
quiz:
  - question: Which of these has the most carbs?
    options: [A slice of bread, A cup of cooked rice, A medium banana]
    answer: B
    explanation: A cup of rice has about 45 g, a banana about 27 g and a slice of bread about 12 g. Sweetness is a poor guide.
  - question: Which line on a label says most about blood sugar?
    options: [Sugars, Added sugars, Calories, Carbohydrate]
    answer: D
    explanation: The carbohydrate line covers both starch and sugars, and both turn into glucose.
  - question: How do honey and jaggery compare with white sugar?
    options: [They raise blood sugar about as much, They raise it about half as much, They hardly raise it at all]
    answer: A
    explanation: Natural or not, they are mostly sugar. Enjoy a little, and count it in the same way.
  - question: What is the easiest way for your body to handle a day’s carbs?
    options: [Saved up for the evening, Spread across your meals, Taken mostly as drinks]
    answer: B
    explanation: Like a sink with a slow drain, your body copes better with several smaller amounts than with one big one.
