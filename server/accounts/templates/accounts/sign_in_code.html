<!doctype html>
{# Tables and inline styles, because many mail clients support nothing else. #}
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Your Squarely sign-in code</title>
  </head>
  <body style="margin: 0; padding: 32px 16px; background: #f3f4f7">
    <table role="presentation" align="center" cellpadding="0" cellspacing="0"
      style="width: 100%; max-width: 440px; border-radius: 20px; background: #ffffff;
        font-family: -apple-system, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif;
        color: #14161c">
      <tr>
        <td style="padding: 20px 28px; border-radius: 20px 20px 0 0; background: #2b46e8;
          font-size: 20px; font-weight: 700; color: #ffffff">
          <span style="display: inline-block; width: 14px; height: 14px; margin-right: 6px;
            border-radius: 3px; background: #ffc233"></span>
          Squarely
        </td>
      </tr>
      <tr>
        <td style="padding: 28px">
          <h1 style="margin: 0 0 8px; font-size: 22px">Your sign-in code</h1>
          <p style="margin: 0 0 20px; font-size: 16px; line-height: 24px">
            Enter it in the app within {{ lifetime_minutes }} minutes. It works once.
          </p>
          <p style="margin: 0 0 20px; padding: 18px 0 18px 8px; border-radius: 14px;
            background: #ecefff; font-size: 34px; font-weight: 700; letter-spacing: 8px;
            text-align: center; color: #2b46e8">{{ code }}</p>
          <p style="margin: 0; font-size: 14px; line-height: 21px; color: #5b6070">
            If you did not ask for it, you can ignore this email. Nobody can sign in without the
            code.
          </p>
        </td>
      </tr>
    </table>
  </body>
</html>
