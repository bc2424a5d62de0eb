week: 3
title: Build a balanced plate
summary: Half vegetables, a quarter protein, a quarter grains.
sections:
  - heading: One picture, no sums
    icon: restaurant
    blocks:
      - You do not need scales or a special diet to eat well. You need a plate about as wide as your spread hand, and two imaginary lines.
      - diagram: plate
        legend: [Half vegetables, A quarter protein, A quarter grains or starchy food]
      - For most of us, the rice, bread or noodles take up half the plate or more. The vegetables sit at the edge. This week, those two simply trade places. Nothing is banned, and the plate is still full.
  - heading: What goes where
    icon: nutrition
    blocks:
      - bullets:
          - Vegetables fill half. Think greens, cabbage, okra, peppers, tomatoes, mushrooms and cauliflower. Frozen ones count too.
          - Protein takes a quarter, about the size of your palm. Choose from beans, lentils, tofu, fish, eggs or chicken.
          - Starchy food takes the last quarter, about the size of your fist. That means rice, bread, noodles or pasta.
      - Potatoes, corn and yams may look like vegetables, but your body treats them much like rice. They belong in the starchy quarter. Beans and lentils bring some starch along with their protein, so they need a little less rice beside them.
      - Add water or an unsweetened drink. For something sweet, have a piece of whole fruit.
      - Not fond of vegetables? It may be the cooking. Roast them until the edges brown, or stir-fry them fast with garlic. Start with the two or three that you already like.
  - heading: Why it works
    icon: bulb
    blocks:
      - Starchy food raises blood sugar the most, so a smaller share means a smaller rise. Fibre and protein slow the meal down on its way through you. The rise is gentler, and you stay full for longer.
      - diagram: two-curves
        legend: [Blood sugar after a plate of mostly starch, After a balanced plate]
      - Even the order may help. In small studies, people who ate their vegetables and protein first had a lower rise than when they began with the starch. It was the very same meal.
  - heading: When dinner is not on a plate
    icon: people
    blocks:
      - Soups, stews and noodle bowls follow the same idea. Picture the parts laid out side by side. Is about half of it vegetables? If not, add some, or have them on the side.
      - When dishes are shared, build your own plate once before you start. Serve the vegetables first, so that they claim their space. If you are still hungry afterwards, go back for more vegetables or protein.
      - Breakfast is often the hardest meal, since it can be all starch. You need not get it perfect. Add one protein and one vegetable to what you already eat, such as beans and a tomato with your toast.
      - warning: Less starch can bring on a low when you take insulin or a sulfonylurea, such as gliclazide or glipizide. Change portions gradually, keep fast sugar nearby and tell your care team.
        audience: [low_risk]
      - warning: Keep some starchy food at each meal. With an SGLT2 inhibitor, such as empagliflozin, very low-carb eating can cause a dangerous build-up of acid in the blood.
        audience: [sglt2]
examples:
  us:
    - Taco night works well. Take two small corn tortillas and fill them with black beans or grilled chicken. Then cover half the plate with peppers, onions, lettuce and salsa. With a sandwich, trade the chips for a side salad.
  intl:
    - Pasta night works well. Serve a fist of pasta with a lentil or tuna sauce, and stir in plenty of courgette, spinach and tomato. With a roast, let the carrots and greens take half, and keep the potatoes to a quarter.
  south_asia:
    - A thali is nearly there already. Take two katoris of sabzi or kachumber, and one of dal, chana or fish. Then choose roti or rice, or a little of each. Remember that aloo counts with the rice, not with the vegetables.
  singapore:
    - Cai png and nasi padang make it easy. Ask for less rice, two vegetables, and one tofu, tempeh or fish dish. With yong tau foo, fill half the bowl with greens and mushrooms, and ask for half the noodles.
conditions:
  prediabetes:
    - You do not need “diabetic” foods or a separate meal. This plate is good for everyone at your table. Diabetes runs in families, so your children and your brothers and sisters gain from it too.
  type2:
    - The plate keeps your carbs about the same from meal to meal, which makes blood sugar easier to predict. If you have kidney disease, ask your doctor or dietitian how much protein is right for you.
  insulin_start:
    - Insulin keeps working whether or not you eat. Regular meals, with a similar amount of starch each day, make lows less likely. Keep the starchy quarter on your plate, and try not to skip meals.
action:
  text: Build one balanced plate a day. Choose the meal that you have the most say over, and put the vegetables on first.
  button: Find a recipe
  link: recipes
sources: [ada-nutrition, food-order, carb-quality]
quiz:
  - question: What fills half of a balanced plate?
    options: [Whole grains, Lean protein, Vegetables, Fresh fruit]
    answer: C
    explanation: Vegetables take half. Protein and starchy food take a quarter each.
  - question: Where do potatoes belong?
    options: [In the starchy quarter, In the vegetable half, In the protein quarter]
    answer: A
    explanation: Potatoes, corn and yams are rich in starch, so they raise blood sugar much as rice does.
  - question: You are still hungry after your plate. What is the best second helping?
    options: [A glass of fruit juice, More vegetables or protein, A slice of brown bread]
    answer: B
    explanation: Vegetables and protein fill you up with little effect on blood sugar. Juice and bread both add carbs.
  - question: Which order of eating may soften the rise after a meal?
    options: [Starch first while you are hungry, Fruit first and then the meal, Vegetables and protein first]
    answer: C
    explanation: Starting with vegetables and protein slows the meal down, so the starch reaches your blood more gradually.
