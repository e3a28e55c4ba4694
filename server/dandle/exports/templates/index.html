{% from "macros.html" import memory_card %}
<!doctype html>
<html lang="en-GB">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>{{ child.name }}’s album</title>
  <style>{% include "styles.css" %}</style>
</head>
<body>
<header>
  {% if child.photo and child.photo.path %}
    <img class="portrait" src="{{ child.photo.path }}" alt="">
  {% endif %}
  <p class="keepsake">The story of</p>
  <h1>{{ child.name }}</h1>
  {% if child.birth_date %}
    <p>Born {{ child.birth_date | format_date }}</p>
  {% else %}
    <p>Due {{ child.due_date | format_date }}</p>
  {% endif %}
</header>

<nav class="sections" aria-label="Sections">
  <a href="#memories">Memories</a>
  {% if albums %}<a href="#albums">Albums</a>{% endif %}
  {% if record_answers %}<a href="#record-book">Record book</a>{% endif %}
  {% if growth_entries %}<a href="#growth">Growth</a>{% endif %}
  {% if vaccine_doses %}<a href="#vaccinations">Vaccinations</a>{% endif %}
</nav>

<main>
  <section id="memories">
    <h2>Memories</h2>
    {% for year, year_months in months | groupby("year") %}
      <nav class="months" aria-label="Months of {{ year }}">
        <b>{{ year }}</b>
        {% for month in year_months %}
          <a href="#month-{{ month }}">{{ month.strftime("%b") }}</a>
        {% endfor %}
      </nav>
    {% else %}
      <p class="empty">No memories yet.</p>
    {% endfor %}
    {% for month, memories in memories_by_month %}
      <h3 class="group-title" id="month-{{ month }}">{{ month.strftime("%B %Y") }}</h3>
      <div class="cards">
        {% for memory in memories %}
          {{ memory_card(memory, child, album_titles.get(memory.album_id)) }}
        {% endfor %}
      </div>
    {% endfor %}
  </section>

  {% if albums %}
    <section id="albums">
      <h2>Albums</h2>
      {% for album in albums %}
        <h3 class="group-title" id="album-{{ album.id }}">{{ album.title }}</h3>
        <div class="tiles">
          {% for tile in tiles_by_album_id[album.id] %}
            <a href="#memory-{{ tile.memory_id }}">
              {% if tile.thumbnail_path %}
                <img loading="lazy" src="{{ tile.thumbnail_path }}" alt="{{ tile.taken_on | format_date }}">
              {% else %}
                <span class="keepsake">{{ tile.taken_on | format_date }}</span>
              {% endif %}
            </a>
          {% else %}
            <p class="detail">Nothing here yet.</p>
          {% endfor %}
        </div>
      {% endfor %}
    </section>
  {% endif %}

  {% include "baby_book.html" %}
</main>

<footer>
  <p class="keepsake">With love from {{ members | map(attribute="display_name") | join(", ") }}</p>
  <p>Exported from Dandle on {{ exported_at | format_date }}. Keep this page beside its “media” and “thumbnails” folders.</p>
</footer>
</body>
</html>
