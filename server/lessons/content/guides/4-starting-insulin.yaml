slug: starting-insulin
title: Starting insulin
summary: Injecting, storing and staying safe in the first weeks.
icon: medical
sections:
  - heading: You have not failed
    icon: heart
    blocks:
      - With type 2 diabetes, the body often makes less insulin as the years pass. Injections top it up. The needles are very short and fine, and most people find that they hurt less than a finger-prick.
      - warning: Your care team decides which insulin you use, how much and when. Steadyleaf never suggests a dose. Insulin can cause lows, so carry fast sugar from the first day.
  - heading: Know which kind you have
    icon: time
    blocks:
      - bullets:
          - Background (basal) insulin works slowly. Take it at the same time on each day that it is due.
          - Mealtime (bolus) insulin works quickly, and goes with food.
          - Premixed insulin holds both kinds, so it needs regular meals.
      - Read the label before every injection. Pens can look alike.
  - heading: Using a pen
    icon: create
    blocks:
      - Have a nurse or pharmacist show you first. These steps are a reminder.
      - steps:
          - Wash your hands. Check the name and the date on the pen.
          - If it is a cloudy insulin, roll and tip it gently until it is evenly milky.
          - Fit a new needle. Do the air test in your pen’s leaflet, until a drop appears.
          - Dial the dose that you were prescribed.
          - Push the needle straight in, press the button fully, and count slowly to ten.
          - Put the needle in a sharps box. Mark the dose as taken.
      - Never share a pen, and never draw insulin out of one with a syringe. If you use a vial, make sure that the syringe matches its strength, such as U-40 or U-100.
  - heading: Move the spot each time
    icon: body
    blocks:
      - diagram: injection-sites
        legend: ["Belly, two fingers or more from the navel", Upper outer thighs]
      - The upper buttocks and the backs of the arms can be used too. Keep a finger’s width from your last spot. Using one place again and again causes lumps, where insulin works unevenly. If you find one, tell your nurse before you change sites, because insulin may then work more strongly.
  - heading: Storing it
    icon: snow
    blocks:
      - Keep spare insulin in the fridge, and never let it freeze. The pen in use can stay at room temperature, under 30 °C (86 °F) and out of the sun. Many last about four weeks once opened, but check your leaflet. Write the date on it.
  - heading: If something goes wrong
    icon: alert-circle
    blocks:
      - bullets:
          - Missed a dose, or not sure whether you took it? Do not double up. Call your care team or pharmacist.
          - Took too much, or the wrong kind? Get medical advice at once. Keep sugar at hand, check often, and do not stay alone.
          - Ill or not eating? Do not stop insulin on your own. Call your care team.
      - emergency: Call <emergency number> if someone on insulin is confused, has a fit or will not wake.
action: {button: Read about lows, link: guide-lows}
sources: [injection-technique, ada-standards]
