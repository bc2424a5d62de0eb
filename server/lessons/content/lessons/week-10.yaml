week: 10
title: Eat out and enjoy it
summary: Four moves that work at any restaurant, stall or takeaway.
sections:
  - heading: Decide before you smell it
    icon: map
    blocks:
      - Eating out is one of life’s pleasures, and for many of us it is simply how lunch happens. You do not have to give it up. It does help to know what you are walking into.
      - When researchers measured meals from independent restaurants in three American cities, the average held about 1,200 calories. That is more than half of what many adults need in a day.
      - So make your choice early. Look at the menu before you go, or think of your order on the way. Eat as usual beforehand. If you skip lunch to save up, hunger will do the ordering. At the table, order first, before other people’s choices sway you.
  - heading: Learn the menu’s language
    icon: book
    blocks:
      - Menus tell you how a dish was made, if you know the code. Crispy usually means fried. Sticky, glazed and sweet-and-sour mean sugar.
      - swaps:
          - {before: Crispy or battered, after: Grilled or roasted}
          - {before: Creamy or buttery, after: In broth or tomato sauce}
          - {before: Sticky or glazed, after: "Steamed, with herbs or chilli"}
          - {before: The set meal with a sweet drink, after: The main dish with water}
      - Look out for double starch as well. Rice with bread, or noodles with dumplings, fills the starchy quarter twice. Choose the one that you like best.
  - heading: Ask for what you want
    icon: chatbubble-ellipses
    blocks:
      - It can feel awkward the first time, but kitchens hear these requests all day. You do not need to give a reason. A smile and one sentence will do.
      - bullets:
          - Could I have vegetables in place of the fries?
          - Half the rice, please.
          - May I have the sauce on the side?
          - Could you bring a box with the meal?
      - If you were raised never to waste food, the box is your friend. Pack part of a large meal before you begin, and you have tomorrow’s lunch. With a takeaway, serve it onto a plate, so that you can see how much there is.
  - heading: Pick your favourite part
    icon: star
    blocks:
      - Bread, a starter, a sweet drink, dessert. Which one do you really look forward to? Have that one, slowly and without guilt, and let the rest go by. The first few bites are the best, so a shared dessert gives you most of the joy.
      - diagram: plate
        legend: [Order a side of vegetables, Choose a simply cooked protein, Pick one starch]
      - Then stroll home, or take the long way to the car.
      - If the evening turns out bigger than you planned, log your best guess and let it go. You came for the company as well as the food.
      - warning: With insulin or a sulfonylurea, a late meal can cause a low. Alcohol can too, even the next morning. Carry fast sugar, and never drink on an empty stomach.
        audience: [low_risk]
      - warning: Heavy drinking and very low-carb meals both raise the risk of ketoacidosis with an SGLT2 inhibitor. Keep one starch on your plate.
        audience: [sglt2]
examples:
  us:
    - At a Mexican restaurant, choose fajitas with beans, and ask them to hold the chip basket. At a burger place, get the single with a side salad. Big chains list calories on the menu, and some salads top the burgers.
  intl:
    - At a pizzeria, share a thin-crust pizza and a large salad. At a grill or mezze place, choose skewers or falafel with plenty of vegetables and one piece of bread. At a buffet, look at everything before you take a plate.
  south_asia:
    - Choose tandoori or tikka over makhani, and tandoori roti over butter naan. Dal tadka is lighter than dal makhani. Share one biryani, with a big kachumber. Ask for nimbu pani without sugar in place of a sweet lassi.
  singapore:
    - Try yong tau foo soup, sliced fish soup or thunder tea rice. Ask for less rice, more greens and no extra gravy. At the prata shop, thosai or chapati with dhal is lighter. Finish with teh-o kosong.
conditions:
  prediabetes:
    - What you order every week matters far more than a birthday dinner. Find a good regular order at the two or three places that you visit most. After that, there is nothing left to decide.
  type2:
    - Rich meals digest slowly, so blood sugar can stay up for longer, even into the next morning. That is useful to know and no cause for panic. Take your medicines with you, so that they stay on time.
  insulin_start:
    - Restaurant food can be slow to come. If you use mealtime or premixed insulin, ask your care team how to time it when you are out. Many people are taught to wait until the food is in sight.
action:
  text: Think of the place where you eat out most. Decide on your new regular order now, and make one request when you are there.
  button: Look up a dish
  link: log-food
sources: [restaurant-meals, portion-size, ada-nutrition]
quiz:
  - question: You are going out for a big dinner. What helps earlier in the day?
    options: [Skipping lunch to save up, Eating your usual meals, Having only fruit juice]
    answer: B
    explanation: Arriving very hungry makes it hard to choose. With some medicines, a skipped meal can also cause a low.
  - question: Which menu word most often means added sugar?
    options: [Roasted, Poached, Seared, Glazed]
    answer: D
    explanation: A glaze is usually made with sugar or honey. The other three describe only how the food is heated.
  - question: Which order is a double starch?
    options: [Rice with bread on the side, Noodles with greens, Potatoes with fish]
    answer: A
    explanation: Rice and bread both belong in the starchy quarter. Choose the one that you enjoy more.
  - question: The portion is huge and you hate waste. What works best?
    options: [Finish it and skip breakfast, Eat the starch and leave the rest, Box some before you start]
    answer: C
    explanation: Once it is in the box, you will not pick at it, and nothing is wasted.
