slug: logging-food
title: Log a meal
summary: Search, choose a portion and see your carbs.
icon: restaurant
sections:
  - heading: Three steps
    icon: search
    blocks:
      - steps:
          - Tap Food on Today, and type the name of what you ate. Foods from your region come first.
          - Pick the closest match, and set how many servings you had.
          - Check the meal and the time, then tap the Add button. Add any other foods, and tap Done.
  - heading: Good to know
    icon: bulb
    blocks:
      - bullets:
          - Your diary adds up the day’s carbs and calories for you.
          - Had the same as yesterday? Tap it under Repeat a meal.
          - A dish marked as an estimate was worked out from a typical recipe. Yours may differ.
          - Cannot find something? Tap Add my own food, and copy the numbers from its label.
action: {button: Log food, link: log-food}
