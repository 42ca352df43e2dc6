{% extends "page.html" %}
{% macro control(id, label, path) %}
  <button type="button" class="control" id="{{ id }}" aria-label="{{ label }}" title="{{ label }}">
    <svg viewBox="0 0 24 24" aria-hidden="true"><path d="{{ path }}"/><path class="slash" d="m3 3 18 18"/></svg>
  </button>
{% endmacro %}
{% block title %}{{ _("Video meeting") }}{% endblock %}
{% block head %}
  <link rel="stylesheet" href="{{ url_for('.static', filename='room.css') }}">
  <script type="module" src="{{ url_for('.static', filename='room.js') }}"></script>
{% endblock %}
{% block main_class %}page room{% endblock %}
{% block content %}
  <header>
    <p class="label">{{ _("Video meeting") }}</p>
    <h1>{{ host_name or "Courlis" }}</h1>
  </header>
  <div role="status">
    <p class="notice notice-success" data-states="waiting" hidden>{{ _("You’re the first one here. Waiting for the others…") }}</p>
    <p class="notice" data-states="connecting" hidden>{{ _("Connecting…") }}</p>
    <p class="notice" data-states="reconnecting" hidden>{{ _("The connection dropped. Reconnecting…") }}</p>
    <p class="notice notice-error" data-states="full" hidden>{{ _("This room is full. It holds 4 people.") }}</p>
    <p class="notice notice-success" data-states="left" hidden>{{ _("You left the meeting.") }}</p>
  </div>
  <div id="tiles" class="tiles"></div>
  <p id="media-notice" class="notice" hidden>{{ _("Your microphone is blocked. You can still see and hear the others. To speak, allow it in your settings and reload.") }}</p>
  <div class="controls">
    {{ control("audio-toggle", _("Microphone"), "M12 2a3 3 0 0 0-3 3v7a3 3 0 0 0 6 0V5a3 3 0 0 0-3-3zM19 10v2a7 7 0 0 1-14 0v-2M12 19v3") }}
    {{ control("video-toggle", _("Camera"), "M4 6h10a2 2 0 0 1 2 2v8a2 2 0 0 1-2 2H4a2 2 0 0 1-2-2V8a2 2 0 0 1 2-2zM16 13l6 4V7l-6 4") }}
    {{ control("camera-switch", _("Switch camera"), "M3 12a9 9 0 0 1 15.700-6L21 8M21 3v5h-5M21 12a9 9 0 0 1-15.700 6L3 16M8 16H3v5") }}
    {{ control("leave", _("Leave"), "M2.500 12.500c5-5 14-5 19 0l-2 3.500-4-1.500v-2.500c-2-.800-5-.800-7 0v2.500l-4 1.500z") }}
  </div>
  <form id="join-form" class="stack" data-token="{{ token }}" data-states="preview full left">
    <label class="field">
      <span class="label">{{ _("Your name") }}</span>
      <input name="displayName" autocomplete="name" maxlength="60" required>
    </label>
    <button class="button button-primary">{{ _("Join the meeting") }}</button>
  </form>
  <template id="tile-template">
    <figure class="tile">
      <video autoplay playsinline></video>
      <span class="initial" aria-hidden="true"></span>
      <figcaption><span class="name"></span> <span class="muted label">{{ _("Muted") }}</span></figcaption>
    </figure>
  </template>
{% endblock %}
{% block footer %}{% endblock %}
