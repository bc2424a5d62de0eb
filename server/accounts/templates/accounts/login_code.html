<!doctype html>
<html lang="en">
  <body style="font-family: system-ui, sans-serif; font-size: 18px; line-height: 1.5">
    <p>Your Steadyleaf code is</p>
    <p style="font-size: 36px; font-weight: bold; letter-spacing: 6px">{{ code }}</p>
    <p>Enter it in the app within {{ lifetime_minutes }} minutes. It works once.</p>
    <p>
      Steadyleaf and its coaches will never ask you for this code. If you didn't ask for it, you can
      ignore this e-mail.
    </p>
  </body>
</html>
