slug: steps-and-activity
title: Track your activity
summary: Steps count themselves. Minutes take one entry.
icon: walk
sections:
  - heading: Steps
    icon: footsteps
    blocks:
      - If you allow it, your phone counts your steps while you carry it. Your goal is <step goal> a day, and you can change it in Settings.
      - Left your phone at home, or prefer not to share motion data? Tap the plus button on Today, then Steps, and type the day’s total. A number that you type always wins over the phone’s.
  - heading: Activity minutes
    icon: stopwatch
    blocks:
      - Steps do not show how hard you worked, and they miss cycling and swimming. So minutes have a log of their own.
      - steps:
          - Choose what you did, such as a walk, yoga or tai chi.
          - Enter the minutes, and save.
          - Watch them add up towards <activity goal> a week.
action: {button: Log activity, link: log-activity}
