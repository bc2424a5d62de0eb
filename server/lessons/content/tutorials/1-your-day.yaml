slug: your-day
title: Your day in Steadyleaf
summary: A one-minute tour of Today and the tabs.
icon: sunny
sections:
  - heading: Start on Today
    icon: sunny
    blocks:
      - Today shows how your day is going, your next lesson and a daily tip.
      - steps:
          - Tap one of the buttons with a plus sign to log something.
          - Type the number. The time is filled in for you, and you can change it.
          - Tap Save. That is all.
  - heading: Find your way around
    icon: compass
    blocks:
      - bullets:
          - Vitals has your charts, such as weight, steps and blood pressure.
          - Lessons opens one new lesson each week.
          - Coach has messages about your progress.
          - More has your food diary, recipes, medications, guides, reports and settings.
  - heading: No signal? No problem
    icon: cloud-offline
    blocks:
      - Everything that you log is saved on your phone first. It shows as pending until you are back online. If the words are too small, turn on large text in Settings.
action: {button: Go to Today, link: today}
