{% from "macros.html" import media_file %}

{% macro measurement(value, unit, percentile) %}
  {% if value is none %}
    –
  {% else %}
    {{ "%g" | format(value) }} {{ unit }}
    {% if percentile is not none %}<span class="detail">percentile {{ percentile | round | int }}</span>{% endif %}
  {% endif %}
{% endmacro %}

{% macro table_section(title, column_names, rows) %}
  {% if rows %}
    <section id="{{ title | lower }}">
      <h2>{{ title }}</h2>
      <div class="card table">
        <table>
          <tr>{% for column_name in column_names %}<th>{{ column_name }}</th>{% endfor %}</tr>
          {% for row in rows %}
            <tr>{{ caller(row) }}</tr>
          {% endfor %}
        </table>
      </div>
    </section>
  {% endif %}
{% endmacro %}

{% if record_answers %}
  <section id="record-book">
    <h2>Record book</h2>
    <div class="cards">
      {% for answer in record_answers %}
        <article class="card answer">
          <p class="section-name">{{ answer.section }}</p>
          <h3>{{ answer.prompt }}</h3>
          {% if answer.photo %}
            <figure>{{ media_file(answer.photo, answer.prompt) }}</figure>
          {% endif %}
          <p class="story" dir="auto">{{ answer.text }}</p>
          {% if answer.answered_on %}
            <p class="detail">{{ answer.answered_on | format_date }}</p>
          {% endif %}
        </article>
      {% endfor %}
    </div>
  </section>
{% endif %}

{% call(entry) table_section("Growth", ["Date", "Age", "Weight", "Height"], growth_entries) %}
  <td><b>{{ entry.measured_on | format_date }}</b></td>
  <td>{{ entry.measured_on | format_age(child.birth_date) }}</td>
  <td>{{ measurement(entry.weight_kg, "kg", entry.weight_percentile) }}</td>
  <td>{{ measurement(entry.height_cm, "cm", entry.height_percentile) }}</td>
{% endcall %}

{% call(dose) table_section("Vaccinations", ["Dose", "Due", "Given"], vaccine_doses) %}
  <td>
    <b>{{ dose.name }}</b>
    {% if dose.note %}<span class="detail">{{ dose.note }}</span>{% endif %}
  </td>
  <td>{{ dose.due_on | format_date }}</td>
  <td>
    {% if dose.given_on %}
      <span class="badge given">✓ {{ dose.given_on | format_date }}</span>
    {% else %}
      <span class="detail">Not yet</span>
    {% endif %}
  </td>
{% endcall %}
