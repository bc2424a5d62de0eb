slug: sick-days
title: Sick days
summary: Staying safe with a fever, a cold or an upset stomach.
icon: thermometer
sections:
  - heading: When to get help
    icon: alert-circle
    blocks:
      - emergency: Call <emergency number> for laboured breathing, chest pain, confusion, unusual drowsiness or severe stomach pain. Call too for vomiting or any stomach pain with high blood sugar or ketones.
      - Call your doctor or an out-of-hours line straight away if any of these is true.
      - bullets:
          - You cannot keep drinks or your medicines down.
          - Vomiting or diarrhoea has gone on for more than six hours.
          - You are over <glucose 250> twice in a row, or <glucose 300> or more even once.
          - You have had a low and cannot eat.
          - You are passing very little urine, or feel dizzy when you stand.
          - You have had a fever for more than a day, or you are pregnant.
  - heading: Look after yourself
    icon: water
    blocks:
      - Illness can push blood sugar up even when you eat nothing. If you take insulin or a sulfonylurea and eat less, it can also drop.
      - steps:
          - Sip about a glass of water or broth each hour that you are awake, unless you have been told to limit fluids.
          - If you have a meter, check at least every four hours, including at night. Test for ketones if your plan says so.
          - Eat a little and often. Try soup, porridge, congee, khichdi or toast. If you cannot eat, sip drinks with some sugar in them, but keep to sugar-free ones while your reading is high.
          - Rest, and ask someone to check on you.
  - heading: Your medicines
    icon: medkit
    blocks:
      - warning: Do not stop insulin on your own, even if you are not eating. The amount may need to change, so call your care team early.
      - Some medicines may need a short pause when you are vomiting, have diarrhoea or are drinking little. They include metformin, SGLT2 inhibitors, sulfonylureas, GLP-1 medicines, water tablets and some blood pressure tablets. Ask your doctor or pharmacist before your next dose, and ask when to restart.
      - warning: With an SGLT2 inhibitor, such as empagliflozin or dapagliflozin, vomiting, stomach pain, laboured breathing or confusion is an emergency even when your reading is normal. Call <emergency number>. If you feel sick, get medical advice today.
      - Ask a pharmacist before you take cold remedies or painkillers. Some raise blood sugar, and ibuprofen can strain the kidneys when you are dried out.
  - heading: Get ready while you are well
    icon: clipboard
    blocks:
      - Ask your doctor for a written sick-day plan, with a number to call at night. Keep it with a thermometer, fast sugar, spare test strips and a list of your medicines. Ask which vaccines you should have.
action: {button: See my medications, link: medications}
sources: [sick-day-medicines, high-glucose-crises, ada-standards]
