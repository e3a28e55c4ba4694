<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <meta name="format-detection" content="telephone=no" />
    <meta property="og:title" content="An invite to a family album on Dandle" />
    <meta property="og:description" content="Photos, videos and stories, shared in private." />
    <title>Your invite to Dandle</title>
    <style>
      {% include "invite.css" %}
    </style>
  </head>
  <body>
    <main>
      <header>
        {% include "logo.svg" %}
        <p class="brand">Dandle</p>
      </header>
      {% if code %}
      <section>
        <h1>You’re invited to a family album</h1>
        <p>Someone would love you to watch their little one grow.</p>
        <a href="dandle://invite/{{ code }}">Open in Dandle</a>
      </section>
      <section>
        <h2>New to Dandle?</h2>
        {% if ios_app_url %}
        <a class="secondary" href="{{ ios_app_url }}">Get it for iPhone</a>
        {% endif %} {% if android_app_url %}
        <a class="secondary" href="{{ android_app_url }}">Get it for Android</a>
        {% endif %} {% if not (ios_app_url and android_app_url) %}
        <p>The person who invited you can tell you where to get the app for your phone.</p>
        {% endif %}
        <p>
          Once it’s installed, open this link again. Or sign up, tap <b>I have an invite code</b> and
          enter:
        </p>
        <code translate="no">{{ code[:4] }}-{{ code[4:] }}</code>
      </section>
      <footer>This invite works once, so please keep it to yourself.</footer>
      {% else %}
      <section>
        <h1>This invite is no longer valid</h1>
        <p>An invite works once and lasts 7 days. Ask the person who sent it for a new one.</p>
      </section>
      <section>
        <h2>Already joined?</h2>
        <p>The album is waiting for you in the app.</p>
        <a href="dandle://">Open Dandle</a>
      </section>
      {% endif %}
    </main>
  </body>
</html>
