<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>Chocks</title>
  </head>
  <body style="margin:0;padding:24px 16px;background:#F3F5F8;color:#0E1A2B;font:15px/21px Inter,-apple-system,'Segoe UI',Arial,sans-serif">
    <div style="max-width:480px;margin:0 auto;border-radius:16px;overflow:hidden;background:#FFFFFF">
      <div style="padding:16px 24px;background:#0E1A2B;border-bottom:4px solid #FFC629;color:#FFFFFF;font-size:22px;font-weight:600">Chocks</div>
      <div style="padding:24px">{% block content %}{% endblock %}</div>
    </div>
  </body>
</html>
