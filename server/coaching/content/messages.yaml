# Every automatic coaching message. The text is model-written, and no clinician has reviewed it.
#
# when      The situation in which the message is sent. Members do not see this line.
# text      The message. Where there is a list, the wordings are used in turn.
# details   Sentences that are added when they apply to the member's records.
# cautions  A last paragraph for members with that kind of medicine, or who are pregnant.
#           "low_risk" means insulin, a sulfonylurea or a meglitinide.
# button    The one action, and "opens" is its screen.
#
# Words in {braces} become the member's own figures, in their own units.
# A message never gives a dose or a diagnosis, and never speaks as a person.

# Safety

severe_low:
  when: A reading under 54 mg/dL (3.0 mmol/L), or LO on the meter, in the last 7 days. Once for each episode.
  title: A serious low
  text:
    - On {date} you logged {reading}. That is a serious low. Please call your doctor today, even if you feel well now, and keep fast sugar within reach.
    - Your reading of {reading} on {date} was a serious low. Please tell your doctor today, even if you have spoken recently. Keep fast sugar close, and make sure someone near you knows how to help.
  details:
    other_lows: Mention that you have had {low_count} lows in 7 days.
  cautions:
    insulin: Ask whether you should have glucagon at home.
    sulfonylurea: &low_can_return With a sulfonylurea, a low can come back for a day or more.
    alpha_glucosidase_inhibitor: &use_glucose With acarbose, voglibose or miglitol, treat a low with glucose, not table sugar.
  button: Read the guide to lows
  opens: /guides/lows

repeated_lows:
  when: Two or more low episodes in 7 days. A low and its low recheck are one episode.
  title: Lows this week
  text:
    - You have had {low_count} lows in 7 days, down to {lowest}. Please discuss them with your doctor in the next day or two. Lows can often be prevented. Until then, carry fast sugar and check before you drive.
    - Your blood sugar went under {threshold} on {low_count} separate occasions in 7 days. Please tell your doctor soon, with the times and what you were doing. Keep fast sugar with you and by your bed.
    - There have been {low_count} lows in the last 7 days, and the lowest was {lowest}. That is not your fault, and it needs your doctor's attention. Please get in touch, and keep fast sugar close.
  cautions:
    sulfonylurea: *low_can_return
    alpha_glucosidase_inhibitor: *use_glucose
  button: Make a report for my doctor
  opens: /reports

repeated_very_highs:
  when: Readings over 250 mg/dL (13.9 mmol/L) or HI on the meter, more than an hour apart, in 7 days.
  title: Very high readings
  text:
    - You have had {reading_count} readings over {threshold} in 7 days, up to {highest}. Please follow your care plan and contact your doctor today.
    - In the last 7 days, {reading_count} of your readings were over {threshold}. The highest was {highest}. Please let your doctor know today, even if you have spoken recently, and follow your care plan.
    - Very high readings have come up {reading_count} times in 7 days, reaching {highest}. You do not have to solve this alone. Please contact your doctor today, and keep to your care plan.
  details: &very_high_details
    urgent: If you are at {urgent_threshold} or more now, get medical advice straight away.
    danger_signs: Vomiting, stomach pain, laboured breathing or confusion needs an emergency call.
  cautions: &very_high_cautions
    sglt2_inhibitor: With an SGLT2 inhibitor, those signs are an emergency at any reading.
    pregnant: Call your maternity team today as well.
  button: Read the guide to highs
  opens: /guides/highs

weight_loss_with_highs:
  when: Weight is down 1 kg or more within 4 weeks, with repeated very high readings in 14 days.
  title: Please call your doctor
  text:
    - Your weight is down {loss} in recent weeks, and {reading_count} readings in 14 days were over {threshold}. High blood sugar can itself cause weight loss, so please tell your doctor about both today.
    - You have lost {loss} in recent weeks while your readings have reached {highest}. The two together need a doctor's attention, even if you are trying to lose weight. Please call today.
  details: *very_high_details
  cautions: *very_high_cautions
  button: Make a report for my doctor
  opens: /reports

# The programme

welcome:
  when: Once, within minutes of joining.
  title: Welcome
  text: Short check-ins will appear here as you log.
  details:
    loss_goal: You will work towards {goal} and {minutes} active minutes a week.
    keep_steady: You will build lasting habits and keep your weight steady.
    pregnant: While you are pregnant, your maternity team's advice and targets come first.
  cautions:
    low_risk: Your medicine can cause lows, so keep fast sugar with you as your habits change.
  button: See my lessons
  opens: /lessons

return_after_gap:
  when: The first entry after 7 or more days with none.
  title: Welcome back
  text:
    - You picked things up again on {date}, and that is the hardest step. There is nothing to catch up on. One meal logged today is plenty.
    - Your entry on {date} was a fresh start. Breaks happen to everyone, and what you have learned is still yours. Begin with your next meal.
    - You came back on {date}. Coming back is the skill that matters most. Keep today small, with just one entry.
  button: Log a meal
  opens: /nutrition/log

programme_end:
  when: Once, after week 16.
  title: Sixteen weeks
  text: You have reached the end of your 16 weeks.
  details:
    lessons: You completed {lessons} along the way.
    closing: Take a moment to look back, and choose the one habit you most want to keep. Every lesson stays open, and these check-ins carry on.
  button: See my 16 weeks
  opens: /lessons/summary

lesson_waiting:
  when: The next lesson has been open for 3 days without being completed.
  title: Your next lesson
  text:
    - Lesson {week}, “{lesson}”, is ready when you are. It takes about as long as a cup of tea.
    - Have a few quiet minutes today? “{lesson}” is next, with one small thing to try.
    - Your place is saved at lesson {week}, “{lesson}”. There is no deadline, so go at your own pace.
    - “{lesson}” is there whenever it suits you. Even one section is a good start.
  button: Open lesson {week}
  opens: /lessons/{week}

weekly_review:
  when: At the end of each programme week with entries on 2 or more days.
  title: Your week
  text: &review_text
    - You logged on {days} last week.
    - Here is your week, with entries on {days}.
    - Another week done, and you kept track on {days}.
    - Looking back, you made time to log on {days}.
    - Last week you checked in on {days}.
  details: &review_details
    weight_loss:
      - You weighed {weight}, which is {loss} less than at the start.
      - At {weight}, you were {loss} lighter than when you began.
    weight: You weighed {weight}.
    activity:
      - You were active for {minutes}.
      - Your activity added up to {minutes}.
      - You found {minutes} for moving.
    activity_goal:
      - You were active for {minutes}, a full week's worth.
      - Your activity reached {minutes}, which meets your goal.
    steps:
      - You reached your step goal on {step_days}.
      - Your steps met your goal on {step_days}.
    in_range:
      - You had {in_range} readings in range.
      - On your meter, {in_range} readings were in range.
    mean: Your readings averaged {mean}.
    lows: You had {lows}. Please tell your doctor, if you have not yet.
    full_week:
      - Showing up like this is how habits take root.
      - What are you proudest of?
      - None of it has to be perfect to count.
      - Which day felt easiest, and why?
      - That is time well spent on yourself.
      - What is one thing you would like to keep doing?
      - Steady weeks like this one add up.
    quiet_week:
      - Some weeks are busier than others, and every entry counts.
      - A new week starts with a clean page.
      - A little is a lot more than nothing.
    next_lesson:
      - Next up is “{lesson}”.
      - “{lesson}” is now open.
      - This week's lesson is “{lesson}”.
  button: See my progress
  opens: /vitals

weekly_review_with_lesson:
  when: The weekly review, for a member who is up to date with the lessons.
  title: Your week
  text: *review_text
  details: *review_details
  button: Open lesson {week}
  opens: /lessons/{week}

# Glucose. Never sent to a member without a meter.

first_reading:
  when: No reading in the 3 days since joining.
  title: Your first reading
  text:
    - You are {day_count} days in. When it suits you, log a first reading. One before breakfast gives you a starting point to compare with.
    - A first reading shows where you are starting from, whatever the number. If you have no meter, say so in Settings and these notes will stop.
  button: Log a reading
  opens: /glucose/new

glucose_gap:
  when: No reading for 3 days.
  title: A quick check
  text:
    - Your last reading was {day_count} days ago. If a check is due, one today will keep your picture up to date.
    - It has been {day_count} days since you logged a reading. Leaving your meter by the kettle can make it easier to remember.
    - No readings have come in for {day_count} days. If you have been checking, you can add them with their real dates. If your doctor suggested checking less often, follow that.
  button: Log a reading
  opens: /glucose/new

persistent_highs:
  when: In 14 days, three quarters of readings were above range, on 8 or more days.
  title: Worth a conversation
  text:
    - Most of your readings in the last two weeks were above the app's range, averaging {mean}. That says nothing about your effort. If your doctor has not seen them yet, book a visit and take your report.
    - Your readings have averaged {mean} over two weeks, and most were above the app's range. Your doctor may have set other targets for you. If not, it is worth going through them together soon.
  details:
    lows: You also had {lows} in that time. Be sure to tell your doctor that too.
  cautions:
    pregnant: Please tell your maternity team today.
  button: Make a report for my doctor
  opens: /reports

fasting_down:
  when: The 7-day fasting average fell by 9 mg/dL (0.5 mmol/L) or more, with no low or very high reading.
  title: Your mornings
  text:
    - Your fasting readings averaged {current} over the last 7 days, down from {previous}. Think about what went well, so you can repeat it.
    - Your mornings are moving the right way. Your fasting average went from {previous} to {current} in a week.
    - Your fasting average is {current}, against {previous} the week before. That is a change worth noticing.
  details:
    still_high:
      - It is still above the app's range, so keep your doctor in the picture.
      - There is still some way to go, so show your doctor at your next visit.
  button: See my readings
  opens: /vitals?tab=glucose

fasting_near_low:
  when: The fasting average fell to under 90 mg/dL (5.0 mmol/L), on a medicine that can cause lows.
  title: Your mornings
  text:
    - Your fasting average has fallen from {previous} to {current}. With your medicine, that leaves less room before a low. Please let your doctor know this week, and keep fast sugar by your bed.
    - Your mornings now average {current}, down from {previous}. Your medicine can cause lows overnight, so please share these readings with your doctor this week.
  button: Make a report for my doctor
  opens: /reports

fasting_up:
  when: The 7-day fasting average rose by 9 mg/dL (0.5 mmol/L) or more.
  title: Your mornings
  text:
    - Your fasting readings averaged {current} over the last 7 days, up from {previous}. Poor sleep, stress, illness and late meals can all do this. Does one of them fit your week?
    - Your fasting average moved from {previous} to {current}. It is a clue, not a mark against you. A look at the evenings before may show why.
    - Mornings have run a little higher, at {current} against {previous} the week before. Adding a note to each reading can help you spot the cause.
  details:
    tell_doctor: If it stays there for a few more days, tell your doctor.
  button: See my readings
  opens: /vitals?tab=glucose

# Weight. Never sent in pregnancy. No loss is praised within 14 days of a very high reading.

weight_milestone_1:
  when: Once, at 1% below the starting weight.
  title: First milestone
  text: You are {loss} lighter than when you began, at {weight}. That is your first milestone, and the first is often the hardest.
  button: &weight_button See my weight
  opens: &weight_screen /vitals?tab=weight

weight_milestone_3:
  when: Once, at 3% below the starting weight.
  title: 3% lighter
  text: At {weight}, you are {loss} lighter than when you began. You have reached the 3% milestone, and it came from ordinary days done well.
  button: *weight_button
  opens: *weight_screen

weight_milestone_5:
  when: Once, at 5% below the starting weight.
  title: 5% lighter
  text: You have lost {loss} and reached the 5% milestone. A change of this size makes a real difference to health. Your goal is {goal}.
  cautions: &lighter_cautions
    low_risk: Lows can become more likely as you get lighter, so tell your doctor about your new weight.
  button: *weight_button
  opens: *weight_screen

weight_goal:
  when: Once, on reaching the goal weight.
  title: Goal reached
  text: You did it. At {weight} you have reached your goal, {loss} below where you started. From here, holding steady is the win.
  cautions: *lighter_cautions
  button: *weight_button
  opens: *weight_screen

weight_down:
  when: The 7-day average weight fell by 0.3 to 1.4 kg, for a member with a weight loss goal.
  title: Your weight
  text:
    - Your weight averaged {weight} this week, down {change} on the week before. A gentle pace like this is the kind that lasts.
    - You are down {change} since last week, to an average of {weight}. Which habit helped most? That is the one to protect.
    - This week's average is {weight}, which is {change} lighter than last week's. Small steps are adding up.
    - The scale moved {change} your way this week, to an average of {weight}. Give yourself the credit.
    - Your weekly average has eased down by {change}, to {weight}. Notice anything else, such as looser clothes or easier stairs?
    - Down {change} on last week, with an average of {weight}. What you are doing is working.
  button: *weight_button
  opens: *weight_screen

weight_up:
  when: The 7-day average weight rose by 0.5 kg or more, for a member with a weight loss goal.
  title: Your weight
  text:
    - Your weight averaged {weight} this week, up {change}. Salt, water and sleep all move the scale, so one week says little. The longer trend is the one to watch.
    - This week's average is {weight}, which is {change} above last week's. Every journey has weeks like this. Your next ordinary day is all it takes to carry on.
    - The scale is up {change} this week, at an average of {weight}. That is information, not a verdict. Was anything different about the week?
  cautions:
    insulin: Some gain is common with insulin. Never skip it to manage your weight. Talk to your doctor if it worries you.
    thiazolidinedione: If you have swollen ankles or are short of breath, call your doctor today.
  button: *weight_button
  opens: *weight_screen

weight_at_goal:
  when: A weekly change, with a weigh-in at or below the goal weight.
  title: Your weight
  text:
    - Your weight averaged {weight} this week, with your goal of {goal} reached.
    - You averaged {weight} this week, and met your goal of {goal} again.
  details:
    down: That is {change} less than the week before. Keeping steady is enough now.
    up: That is {change} more than the week before, and small ups and downs are normal.
  button: *weight_button
  opens: *weight_screen

weight_rapid_loss:
  when: The 7-day average weight fell by 1.5 kg a week or more.
  title: Your weight
  text:
    - Your average weight fell by {change} in a week, to {weight}. That is faster than this programme aims for. Keep eating regular meals, and tell your doctor if it continues or you feel unwell.
    - You are down {change} in one week, to an average of {weight}. Some of that may be water, but it is a quick change. Please mention it to your doctor, especially if you feel tired or thirsty.
  cautions: *lighter_cautions
  button: *weight_button
  opens: *weight_screen

weight_unplanned_loss:
  when: The 7-day average weight fell by 1 kg or more, for a member whose goal is to keep steady.
  title: Your weight
  text:
    - Your average weight fell by {change} this week, to {weight}. Your goal is to keep steady, so keep eating regular meals, and tell your doctor if it carries on.
    - This week's average is {weight}, down {change}. As you are aiming to keep steady, please mention the change to your doctor.
  button: *weight_button
  opens: *weight_screen

# Meals, activity and medicines

meal_carbs:
  when: >-
    One meal was 15 g or more over its share of the daily carb target on 4 of 7 days. Food that
    treats a low is left out. Never sent within 7 days of a low or very high reading, in pregnancy
    or when breastfeeding.
  title: A pattern in your meals
  text:
    - On {day_count} of the last 7 days, {meal} came to about {carbs} g of carbs. Around {share} g would fit your {target} g day. One swap is a good start.
    - Your {meal} has been about {carbs} g of carbs on {day_count} recent days, against a guide of {share} g. Try a little less of the starchy part, with vegetables or protein in its place.
    - If you would like one thing to work on, try {meal}. It averaged {carbs} g of carbs on {day_count} days this week, and your guide is {share} g. Keep the foods you love, and start with the portion.
  cautions: &carb_cautions
    low_risk: With your medicine, fewer carbs can cause a low. Ask your doctor before a big change, and keep fast sugar with you.
    sglt2_inhibitor: With an SGLT2 inhibitor, very low-carb eating is unsafe. Stay close to your daily target.
  button: See swaps
  opens: /nutrition/swaps

snack_carbs:
  when: The same pattern in snacks.
  title: A pattern in your snacks
  text:
    - On {day_count} of the last 7 days, snacks came to about {carbs} g of carbs. Around {share} g would fit your {target} g day. Is there one you would be happy to swap?
    - Snacks added about {carbs} g of carbs on {day_count} recent days, against a guide of {share} g. Drinks are often the easiest place to start.
  cautions: *carb_cautions
  button: See swaps
  opens: /nutrition/swaps

activity_goal_met:
  when: Logged minutes from Monday to Sunday reached the weekly goal.
  title: Activity goal met
  text:
    - You logged {minutes} of activity in one week and met your goal of {goal}. That took real effort.
    - Goal met, with {minutes} of activity against your weekly {goal}. Notice how you feel on the days you move.
    - That is {minutes} of activity in a week, and your goal was {goal}. This is turning into a habit.
    - Your {goal}-minute week is done, with {minutes} logged. Rest days are part of the plan too.
  button: See my activity
  opens: /vitals?tab=activity

activity_behind:
  when: >-
    By Friday, some minutes are logged but under a third of the weekly goal. Never based on steps or
    on an empty log, and never sent in pregnancy or within 7 days of a low or very high reading.
  title: Room to move
  text:
    - You have logged {minutes} towards your weekly {goal}, and every one counts. If you feel well, could a 10-minute stroll fit in after a meal today?
    - So far this week you have {minutes} of your {goal}. There is no need to make it all up. Pick something you enjoy for the weekend.
    - Your week shows {minutes} of activity, with a goal of {goal}. Gardening, dancing and walking to the shops all count, so add any that are missing.
  cautions:
    low_risk: With your medicine, extra activity can cause a low, even hours later. Take fast sugar with you.
  button: Log activity
  opens: /vitals/activity

unmarked_doses:
  when: A scheduled medicine has no mark on its last 3 scheduled days, or its last 2 if it is weekly.
  title: Your medicine log
  text:
    - Nothing has been marked for {medication} from {date} onwards. You can still record the doses you took. If you missed any, do not double up. Ask your pharmacist or doctor.
    - Your log shows nothing for {medication} from {date} on. If your routine has changed, you can update the list. If cost or side effects are in the way, your pharmacist or doctor can help. Do not double up on a missed dose.
    - There are no marks for {medication} from {date} on. Keeping them helps your doctor make sense of your results. If you missed any, do not double up. Ask your pharmacist or doctor.
  cautions:
    insulin: If you have been going without insulin, contact your doctor today.
  button: Open my medicines
  opens: /medications
