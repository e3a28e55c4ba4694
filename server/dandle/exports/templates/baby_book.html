{% from "macros.html" import media_file %}

{% macro measurement(value, unit, percentile) %}
  {% if value is none %}
    –
  {% else %}
    {{ "%g" | format(value) }} {{ unit }}
    {% if percentile is not none %}<span class="detail">percentile {{ percentile | round | int }}</span>{% endif %}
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

{% if growth_entries %}
  <section id="growth">
    <h2>Growth</h2>
    <div class="card table">
      <table>
        <tr><th>Date</th><th>Age</th><th>Weight</th><th>Height</th></tr>
        {% for entry in growth_entries %}
          <tr>
            <td><b>{{ entry.measured_on | format_date }}</b></td>
            <td>{{ entry.measured_on | format_age(child.birth_date) }}</td>
            <td>{{ measurement(entry.weight_kg, "kg", entry.weight_percentile) }}</td>
            <td>{{ measurement(entry.height_cm, "cm", entry.height_percentile) }}</td>
          </tr>
        {% endfor %}
      </table>
    </div>
  </section>
{% endif %}

{% if vaccine_doses %}
  <section id="vaccinations">
    <h2>Vaccinations</h2>
    <div class="card table">
      <table>
        <tr><th>Dose</th><th>Due</th><th>Given</th></tr>
        {% for dose in vaccine_doses %}
          <tr>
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
          </tr>
        {% endfor %}
      </table>
    </div>
  </section>
{% endif %}
