# One entry for each of the 112 programme days, following the week’s lesson. Day 113 starts again at 1.
# Where a day lists several tips, a member gets the first one whose "audience" list describes them.

# Week 1: small changes
1: Pick a change so small that you could do it on your busiest day. That is the one that will last.
2: A ten-minute walk counts. Five minutes out and five minutes back is all that it takes.
3:
  - {audience: [insulin_start], kind: tutorial, link: guide-lows, text: "Put fast sugar in three places today: your bag, your bedside and wherever you spend the day."}
  - {audience: [low_risk], kind: tutorial, link: guide-lows, text: "Some of your medicines can cause a low. Two minutes with the guide now means that you will know what to do."}
  - Put a jug or bottle of water where you usually sit. We drink what is within reach.
4:
  - {kind: tutorial, link: guide-your-day, text: "Logging takes seconds once you know your way around. Here is a one-minute tour."}
5: Tell one person what you are working on. A goal that has been said aloud is harder to forget.
6: You do not have to give up a single favourite food. How much and how often matter more than never.
7:
  - {audience: [prediabetes], text: "Prediabetes does not have to become diabetes. Many people bring their blood sugar back down with everyday habits."}
  - {audience: [type2], text: "Type 2 diabetes responds to what you do at any stage. It is never too late for a walk to help."}
  - {audience: [insulin_start], link: guide-starting-insulin, text: "Use a new needle for every injection. A fresh one is sharper, so it hurts less."}

# Week 2: tracking
8: No time to log a meal? Take a photo of it, and add it when you have a quiet minute.
9:
  - {audience: [meter], text: "Wash and dry your hands before a finger-prick. Even peeling an orange can push the number up."}
  - Two hours after lunch, notice your energy. Meals that keep you going are worth repeating.
10: Fill your usual rice or cereal bowl, then tip it into a measuring cup. You only need to do it once.
11:
  - {kind: nudge, link: food-diary, text: "Drinks are the easiest thing to forget. See if you can log every one today."}
12:
  - {audience: [weight_loss], text: "Weigh yourself at the same time of day, in similar clothes. Then you are comparing like with like."}
  - Your log is a notebook, not a report card. An unusual day is often the most useful one in it.
13:
  - {audience: [meter], text: "Prick the side of your fingertip, where there are fewer nerves. Use a different finger each time."}
  - Keep a note of one thing that felt easier this week. Progress shows up in daily life first.
14:
  - {audience: [prediabetes], link: vitals, text: "Do you know your last blood test result? Ask for the number and add it, so that you have a starting point."}
  - {audience: [type2], link: vitals, text: "Ask your doctor what your own HbA1c target is. It depends on your age, health and medicines."}
  - {audience: [insulin_start], link: medications, text: "Mark your insulin straight after you take it. Later, you will never have to wonder whether you did."}

# Week 3: the plate
15: Put the vegetables on your plate first. Everything else will fit around them.
16: Frozen vegetables are as nourishing as fresh ones, and they are already chopped. Keep a bag for tired evenings.
17: Your hand is a measure that goes everywhere with you. A palm of protein, a fist of starch and two handfuls of vegetables.
18: Try eating your vegetables and protein before the rice or bread. The same meal may give a gentler rise.
19:
  - {audience: [south_asia], text: "Slice cucumber, onion and tomato before you sit down. A quick kachumber fills a quarter of the thali."}
  - {audience: [singapore], text: "At the cai png stall, point to two vegetables first. Then choose the rest."}
  - Vegetables can come to breakfast too. Tomatoes, spinach and mushrooms all cook in three minutes.
20:
  - {kind: nudge, link: recipes, text: "Choose one new recipe for this week. If you like it, you have it for life."}
21:
  - {audience: [prediabetes], text: "Cook one meal for the whole household. What protects you is good for them too."}
  - {audience: [type2], text: "Foods sold as diabetic are rarely worth the price. Many have just as much starch, and some upset the stomach."}
  - {audience: [insulin_start], text: "Keep your meals at about the same times each day. Insulin works best with a routine."}

# Week 4: carbs
22: Eat the orange, and skip the juice. One glass holds the sugar of about three, with little of the fibre.
23: On a label, read the carbohydrate line and not just the sugars. Starch turns into glucose too.
24: Cut the sugar in your tea or coffee by half a spoon. In two weeks, the new taste will seem normal.
25:
  - {audience: [sglt2], text: "With your medicines, very low-carb or keto eating is not safe. Keep some starchy food at each meal."}
  - Not keen on brown rice? Mix a little into the white, or add some barley or lentils to the pot.
26: Beans and lentils are slow carbs with protein built in. Tinned ones only need a rinse.
27: Fruit is still on the menu. Have one piece at a time, about the size of your fist, and spread it through the day.
28:
  - {audience: [prediabetes], text: "Trading one sweet drink a day for water or plain tea is among the best-known ways to lower your risk."}
  - {audience: [type2, meter], link: log-glucose, text: "Curious about a favourite meal? Check just before it and two hours after, on a few different days."}
  - {audience: [type2], text: "Give your carbs a partner. Toast with nut butter digests more slowly than toast with jam."}
  - {audience: [insulin_start], text: "Sugar that treats a low is medicine. Never hold back on it to stay under a carb target."}

# Week 5: starting to move
29:
  - {audience: [low_risk], text: "Before a walk, pat your pocket. Keys, phone and fast sugar."}
  - The best time for a short walk is soon after your biggest meal. The dishes can wait ten minutes.
30: Can you talk but not sing? Then you have found the right pace.
31: Stand up whenever your phone rings. A few calls a day can add up to a walk.
32:
  - {kind: tutorial, link: guide-steps-and-activity, text: "Swimming, cycling and yoga make few steps, but they all count. Log them as activity minutes."}
33: Sore knees? Walking in a pool, cycling and chair exercises all work your muscles with less strain.
34: Three songs last about ten minutes. Dancing in the kitchen is real exercise.
35:
  - {audience: [prediabetes], text: "One brisk walk helps your insulin work better for up to two days. Today’s walk is still helping tomorrow."}
  - {audience: [type2], text: "Look at your feet when you take your socks off. A mirror on the floor shows you the soles."}
  - {audience: [insulin_start], text: "An active day can bring on a low hours later, even at night. Keep fast sugar beside your bed."}

# Week 6: calories and fullness
36:
  - {audience: [weight_loss], text: "Measure cooking oil with a spoon for a day. Each tablespoon is about 120 calories, and you may not miss one."}
  - A small handful of nuts gives you lasting energy, with very little rise in blood sugar.
37: Put your spoon down between mouthfuls. Fullness takes a while to reach your brain.
38: Some protein at breakfast keeps hunger quiet until lunch. Beans, tofu, lentils and nut butter all do the job.
39:
  - {audience: [weight_loss], text: "Start dinner with a clear soup or a salad. You will feel full sooner without trying."}
  - If a sweet drink has gone from your day, put a nourishing snack in its place. Your body still needs the energy.
40: Lemon, garlic, ginger, chilli and herbs add plenty of flavour, with no need for extra sugar or salt.
41: Eat one meal today away from any screen. You will taste more, and remember it for longer.
42:
  - {audience: [prediabetes], text: "There is no single best diet for prediabetes. The best one is rich in plants and tastes like home."}
  - {audience: [type2], link: vitals, text: "Blood pressure matters as much as blood sugar for your heart and kidneys. Do you know your latest numbers?"}
  - {audience: [insulin_start], text: "Write the date on each insulin pen or vial when you open it. The leaflet says how long it lasts."}

# Week 7: strength
43: Each time you get up from a firm chair today, sit down and stand once more. That is strength training.
44: Do ten heel raises while the kettle boils. Hold the counter for balance.
45: Breathe out as you lift, push or stand up. Holding your breath sends blood pressure up.
46: Try not to go more than two days without moving. A short walk keeps the benefit topped up.
47: Add a little spice to a walk. Go briskly to one lamp post, and easily to the next.
48:
  - {kind: nudge, link: vitals, text: "Look at last week’s activity. Could you add five minutes to one walk this week?"}
49:
  - {audience: [prediabetes], text: "Muscle is where most of a meal’s glucose goes. Two short strength sessions a week give it more room."}
  - {audience: [type2], text: "Shake out your shoes before you put them on. A small stone can rub without you feeling it."}
  - {audience: [insulin_start], link: guide-starting-insulin, text: "Move each injection a finger’s width from the last. Tell your nurse if you feel a lump."}

# Week 8: cues
50: Put the fruit bowl where the biscuit tin was. Your hand already knows the way.
51: Shop after a meal, with a list. It is easier to say no once in the shop than every night at home.
52: Pour snacks into a small bowl and put the packet away. A packet has no natural place to stop.
53: Leave your walking shoes where you will see them after dinner. Let them do the reminding.
54:
  - {audience: [low_risk], link: guide-lows, text: "Sudden hunger with shaking or sweating is not a craving. It may be a low, so act on it straight away."}
  - Cravings rise and fall like waves. Give one ten minutes and something else to do.
55: Brush your teeth soon after dinner. It tells your brain that the kitchen has closed.
56:
  - {audience: [prediabetes], text: "Prediabetes is silent, so make your habits loud. A note on the fridge works every day."}
  - {audience: [type2], link: medications, text: "If you take tablets, link them to something that you never skip, such as your morning drink."}
  - {audience: [insulin_start], text: "Read the label before every injection, even when you are sure. Pens and boxes can look alike."}

# Week 9: problem solving
57: When something goes wrong twice, ask what happened just before. The answer is often hours earlier.
58: Give a plan a when and a where. “After lunch, round the block” beats “more walking”.
59: Cook once and eat twice. Box tomorrow’s lunch before you serve tonight’s dinner.
60: Keep one meal in the cupboard for hard days. Tinned beans, tinned tomatoes and spices take ten minutes.
61: How sure are you about this week’s plan, out of ten? If it is under seven, make the plan smaller.
62:
  - {kind: tutorial, link: guide-doctor-report, text: "Seeing your doctor soon? You can turn your logs into a report to take along."}
63:
  - {audience: [prediabetes], text: "Put your walks in your calendar like appointments. With no symptoms to push you, the diary has to."}
  - {audience: [type2], text: "If a medicine upsets you or costs too much, tell your pharmacist. There is often another way."}
  - {audience: [insulin_start], link: guide-sick-days, text: "Ask for a sick-day plan while you are well. It is much easier than working it out with a fever."}

# Week 10: eating out
64: Choose from the menu before you arrive. It is easier when you cannot smell the kitchen.
65: Ask for sauce or dressing on the side. Dip your fork in it, and you get the taste in every bite.
66:
  - {audience: [singapore], text: "Siew dai means less sugar, and kosong means none. Step down one level at a time."}
  - {audience: [south_asia], text: "Tandoori roti in place of butter naan is an easy trade. The curry is the star anyway."}
  - {audience: [us], text: "Free refills add up fast. Ask for water or unsweetened tea, and refill all you like."}
  - Ask for a jug of water as you sit down. You will sip it without thinking.
67: Be the first at the table to order. Other people’s choices are catching.
68: One dessert and two spoons. The first few bites are the best ones anyway.
69: Serve a takeaway onto a plate, and put the rest in the fridge before you start.
70:
  - {audience: [prediabetes], text: "Your usual weekday lunch matters more than any birthday dinner. Improve that one order."}
  - {audience: [type2], text: "Eating out tonight? Take any medicines that go with the meal, so that they stay on time."}
  - {audience: [insulin_start], text: "Carry a snack when you eat out. Tables and kitchens can run late, and insulin does not wait."}

# Week 11: thoughts
71: Would you say it to a friend? If not, you do not have to say it to yourself.
72: Add the word “yet”. “I have not found an exercise that I like, yet.”
73: Listen for “always” and “never” in your thoughts. They are hardly ever true.
74: Tonight, name three things that went well. Small ones count.
75: Food is not good or bad, and eating it does not make you either. Some foods are for every day, and some for sometimes.
76: Compare yourself with the person you were three months ago, and with nobody else.
77:
  - {audience: [prediabetes], text: "Family history loads the dice, but it does not throw them. Habits help even when diabetes runs in the family."}
  - {audience: [type2], text: "A blood sugar result is like a weather report. It helps you plan, and it says nothing about your worth."}
  - {audience: [insulin_start], text: "Using insulin is like wearing glasses. It supplies what your body needs, and it is nobody’s fault."}

# Week 12: slips
78: You never have to wait for Monday. The next meal is a fresh start.
79: On a hard day, do the tiny version. A walk to the corner keeps the habit alive.
80: After a big meal, there is nothing to repay. Just eat the next one as usual.
81:
  - {audience: [weight_loss], text: "Weight often comes down in steps, with flat stretches between. A flat week is part of the staircase."}
  - Missing once is an accident. If you can, try not to miss twice in a row.
82:
  - {kind: nudge, link: food-diary, text: "A gap in your log does not need filling. Add one thing from today, and you are back."}
83:
  - {link: guide-travel, text: "Going away soon? Put a simple meal in the freezer for the day that you come home."}
84:
  - {audience: [prediabetes], text: "Your risk is shaped over years. One untidy week cannot undo months of good ones."}
  - {audience: [type2], text: "Keep your check-up even after a rough patch. That is when it can help you most."}
  - {audience: [insulin_start], text: "Ask your care team now what to do if you ever miss a dose, and write it down. Never double up."}

# Week 13: sleep
85: Get up at the same time tomorrow, however you sleep. It is the strongest signal that your body clock gets.
86: Step outside within an hour of waking. Morning light helps you feel sleepy at night.
87: Half of the caffeine in a three o’clock coffee is still with you at eight. Try making lunch your last cup.
88: Charge your phone out of reach of the bed. You will still hear the alarm.
89: Busy mind at bedtime? Write tomorrow’s list on paper, and let the paper hold it.
90: Has anyone said that you snore loudly or gasp in your sleep? It is worth telling your doctor.
91:
  - {audience: [prediabetes], text: "An early night is prevention too. Seven to eight hours is linked with the lowest risk of diabetes."}
  - {audience: [type2], text: "Burning or tingling feet at night are worth a word with your doctor. There are treatments that help."}
  - {audience: [insulin_start], link: guide-lows, text: "Waking with a headache or damp sheets can mean a low in the night. Tell your care team if it happens."}

# Week 14: stress
92: Breathe in for four and out for six. Six of those take one minute.
93: Where are your shoulders right now? Let them drop, and unclench your jaw.
94: Stress gets your body ready to move. A brisk five-minute walk gives it what it was waiting for.
95: Before a snack, ask whether you are hungry, tired, bored or upset. Only one of those needs food.
96: Find one job that you can drop or hand over this week. Rest is part of looking after yourself.
97: Ten minutes among trees or by water can lift your mood. Leave your phone in your pocket.
98:
  - {audience: [prediabetes], text: "Blood sugar changes slowly in prediabetes. You have time, so there is no need to rush or to worry every day."}
  - {audience: [type2], text: "Feeling fed up with diabetes is common. Say so at your next visit. It matters as much as your numbers."}
  - {audience: [insulin_start], text: "Insulin straight from the fridge can sting. Let a new pen reach room temperature first."}

# Week 15: other people
99: '“It looks lovely, and I am full, thank you.” Say it with a smile, and no more is needed.'
100: Next time you meet a friend, suggest a walk. People often talk more easily side by side.
101: Bring a dish that suits you to the next gathering. There will be at least one thing that you can fill up on.
102: At a buffet, walk the whole table before you take a plate. Save your space for what is special.
103:
  - {link: guide-fasting, text: "Planning to fast for a festival? Talk to your doctor several weeks ahead, above all if you take medicines."}
104: Thank someone who has helped you, and tell them exactly what they did. They will do it again.
105:
  - {audience: [prediabetes], text: "Your brothers, sisters and grown children may share your risk. A simple blood test can tell them."}
  - {audience: [type2], text: "Ask a pharmacist before you try a herbal remedy. Natural products can still clash with medicines."}
  - {audience: [insulin_start], link: guide-lows, text: "Show one person close to you what to do if you have a bad low. It takes two minutes."}

# Week 16: keeping it going
106: You do not have to feel like it. Start for two minutes, and see what happens.
107: Walk your usual route in the other direction. A little novelty keeps a habit fresh.
108: Celebrate with something that lasts, such as good socks, a plant or a day out.
109:
  - {kind: nudge, link: summary, text: "Take a minute to look back over your weeks. Which change are you proudest of?"}
110: Keep weekends a little like weekdays. A similar breakfast and one walk are enough.
111: Teach someone one thing that you have learned. Explaining it makes it yours.
112:
  - {audience: [prediabetes], text: "Put next year’s blood test in your calendar today. Then carry on with your three best habits."}
  - {audience: [type2], text: "Eyes, feet and kidneys need a check about once a year. Is one of yours due?"}
  - {audience: [insulin_start], link: reports, text: "New habits can change how much insulin you need. Book a review, and take your report along."}
