{% extends "core/email.html" %}
{% block content %}
  <span style="display:inline-block;padding:4px 12px;border-radius:99px;font-size:13px;font-weight:600;{% if ppr.status == 'confirmed' %}background:#E1F4EA;color:#0B7545{% elif ppr.status == 'pending' %}background:#FFF1D2;color:#8F5400{% else %}background:#FDE8E6;color:#BE2B23{% endif %}">{{ heading }}</span>
  <h1 style="margin:12px 0 16px;font-size:26px;line-height:32px;font-weight:600">{{ airfield.name }}</h1>
  {% block message %}{% endblock %}
  <table style="width:100%;margin-bottom:16px;border-collapse:collapse;font-size:15px;line-height:21px">
    {% for label, value in rows %}
      <tr style="border-top:1px solid #DDE2EA;vertical-align:top">
        <th scope="row" style="width:84px;padding:10px 0;color:#566477;font-weight:400;text-align:left">{{ label }}</th>
        <td style="padding:10px 0;font-weight:600;word-break:break-word;text-wrap:balance">{{ value|linebreaksbr }}</td>
      </tr>
    {% endfor %}
  </table>
  {% block footer %}{% endblock %}
{% endblock %}
