slug: travel
title: Travel
summary: What to pack, and how to handle flights and time zones.
icon: airplane
sections:
  - heading: A month before
    icon: calendar
    blocks:
      - bullets:
          - Ask your doctor for a letter that lists your medicines by their generic names. Brands differ between countries.
          - Crossing time zones with insulin or a sulfonylurea? Ask for a written plan for the days that you fly.
          - Check that your insurance covers diabetes, and that your medicines are allowed in.
          - Look up the emergency number, and how to say “I have diabetes” and “I need sugar”.
  - heading: In your hand luggage
    icon: briefcase
    blocks:
      - bullets:
          - Twice the medicine and supplies that you expect to need, in their labelled packs.
          - Your meter, strips and a spare battery, if you use one.
          - Glucose tablets, and snacks for delays.
          - A card or bracelet that says you have diabetes.
      - warning: Never put insulin in a checked bag, where it can freeze or get lost. In the heat, use a cool pouch, and keep it from touching ice.
  - heading: On the way
    icon: airplane
    blocks:
      - Tell security staff about your supplies. If you wear a sensor or pump, check its maker’s advice about scanners. On board, drink water and move your legs every hour or two. If you use mealtime insulin, wait until the food is in front of you.
      - When your phone changes time zone, Steadyleaf asks whether your reminders should keep home time or move to local time. They keep home time until you answer. Choose what your care team’s plan says, and look at when you last took each dose.
  - heading: While you are there
    icon: sunny
    blocks:
      - bullets:
          - Heat and extra walking can bring on lows. New foods can bring highs. If you have a meter, check more often.
          - Wear shoes, even on the beach or hot temple floors where you can, and look at your feet each night.
          - Meters abroad may use a different unit, and insulin may come in a different strength. Ask a pharmacist before you use either.
          - The call buttons in Steadyleaf dial <emergency number>. When you arrive, change the country in Settings, under Region and diet.
          - With an upset stomach, follow the sick-day guide.
action: {button: Read about sick days, link: guide-sick-days}
sources: [air-travel, ada-standards]
