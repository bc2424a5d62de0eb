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
          - Check which meal it belongs to, and save it.
  - heading: Good to know
    icon: bulb
    blocks:
      - bullets:
          - Your diary adds up the day's carbs and calories for you.
          - A dish marked as an estimate was worked out from a typical recipe. Yours may differ.
          - Cannot find something? Add it as your own food, with the numbers from its label.
action: {button: Log food, link: log-food}
