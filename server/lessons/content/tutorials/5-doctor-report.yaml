slug: doctor-report
title: Share with your doctor
summary: Turn your logs into a PDF for your next visit.
icon: document-text
sections:
  - heading: Make a report
    icon: document-text
    blocks:
      - steps:
          - Open More, then Reports.
          - Choose the last 30 or 90 days, and tap Create and share PDF.
          - Pick how to send it, or save it to print.
      - Your doctor does not need the app. The report holds your health details, so check who you are sending it to.
  - heading: Questions worth asking
    icon: help-circle
    blocks:
      - bullets:
          - What are my own targets?
          - Do my medicines still suit me, now that my habits have changed?
          - Which checks am I due for?
action: {button: Open Reports, link: reports}
