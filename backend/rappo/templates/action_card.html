{#- The layout of every mail and of the link page. Mail clients need inline styles. -#}
<!doctype html>
<html lang="{{ language }}">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="referrer" content="no-referrer">
    <title>{{ title }}</title>
  </head>
  <body style="margin:0;padding:24px 16px;background:#EEF4FF;color:#1E293B;font:16px/1.5 Inter,-apple-system,'Segoe UI',Roboto,sans-serif">
    <div style="max-width:440px;margin:0 auto;background:#FFFFFF;border-radius:18px;overflow:hidden">
      <div style="padding:22px 24px;background:#0B5ED7;background-image:linear-gradient(135deg,#0B5ED7,#1792FE);color:#FFFFFF;font-size:26px;font-weight:700">Rappo</div>
      <div style="padding:24px">
        <h1 style="margin:0 0 8px;font-size:20px">{{ title }}</h1>
        <p style="margin:0 0 24px">{{ body }}</p>
        {% set action_style = "display:block;padding:14px;border-radius:14px;background:#0B5ED7;color:#FFFFFF;font-weight:600;text-align:center;text-decoration:none" %}
        {% block action scoped %}<a href="{{ url }}" style="{{ action_style }}">{{ action }}</a>{% endblock %}
        <p style="margin:24px 0 0;color:#5B6B82;font-size:13px">{{ note }}</p>
      </div>
    </div>
  </body>
</html>
