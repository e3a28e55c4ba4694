{% macro author_name(author) -%}
  {%- if not author.display_name %}a former member
  {%- elif author.is_former_member %}<bdi>{{ author.display_name }}</bdi> (former member)
  {%- else %}<bdi>{{ author.display_name }}</bdi>
  {%- endif %}
{%- endmacro %}

{% macro media_file(file, description, is_video=false) %}
  {% if not file.path %}
    <p class="missing">This file was no longer on the server.</p>
  {% elif is_video %}
    <video controls preload="none" src="{{ file.path }}" aria-label="{{ description }}"
      {%- if file.thumbnail_path %} poster="{{ file.thumbnail_path }}"{% endif %}></video>
  {% else %}
    <a href="{{ file.path }}"><img loading="lazy" src="{{ file.thumbnail_path or file.path }}" alt="{{ description }}"></a>
  {% endif %}
{% endmacro %}

{% macro age_label(day, child) -%}
  {%- if child.birth_date and day >= child.birth_date %}{{ day | format_age(child.birth_date) }}
  {%- else %}{{ day | format_pregnancy_week(child.due_date or child.birth_date) }}
  {%- endif %}
{%- endmacro %}

{% macro memory_card(memory, child, album_title) %}
  {% set day = memory.taken_on | format_date %}
  <article class="card memory {{ memory.type }}" id="memory-{{ memory.id }}">
    {% if memory.media %}
      <div class="media">
        {% for file in memory.media %}
          {% set is_video = file.kind == "video" %}
          {{ media_file(file, ("Video" if is_video else "Photo") ~ " from " ~ day, is_video) }}
        {% endfor %}
      </div>
    {% endif %}
    <div class="text">
      <h4>{{ day }} <span class="badge">{{ age_label(memory.taken_on, child) }}</span></h4>
      {% if memory.story %}
        <p class="story" dir="auto">{{ memory.story }}</p>
      {% endif %}
      <p class="detail">
        Added by {{ author_name(memory.author) }}
        {% if album_title %} · <a href="#album-{{ memory.album_id }}">{{ album_title }}</a>{% endif %}
        {% if memory.visibility == "parents" %} · Parents only{% endif %}
      </p>
      {% if memory.likes %}
        <p class="detail">
          <span class="heart" role="img" aria-label="Liked by">♥</span>
          {% for like in memory.likes %}{{ author_name(like.author) }}{{ "" if loop.last else ", " }}{% endfor %}
        </p>
      {% endif %}
      {% if memory.comments %}
        <ul class="comments">
          {% for comment in memory.comments %}
            <li><b>{{ author_name(comment.author) }}</b> <span dir="auto">{{ comment.body }}</span></li>
          {% endfor %}
        </ul>
      {% endif %}
    </div>
  </article>
{% endmacro %}
