.masthead,
.row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: var(--gap);
}

.masthead {
  justify-content: space-between;
  padding: 14px max(20px, 50% - 520px);
  border-bottom: 1px solid var(--track);
  background: linear-gradient(var(--header), var(--page));
}

.masthead > nav {
  flex-basis: 100%;
  order: 1;
}

.masthead > nav > * {
  flex: auto;
  padding: 0;
}

.brand {
  font-size: 1.375rem;
  font-weight: 700;
}

.brand small {
  color: var(--accent);
  font-weight: 600;
}

.spread {
  justify-content: space-between;
}

.end {
  justify-content: end;
}

.stack {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-content: start;
  gap: var(--gap);
}

.tiles,
.pair {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(var(--least), 100%), 1fr));
  align-items: start;
  gap: var(--gap);
}

.tiles {
  --least: 135px;
}

.pair {
  --least: 360px;
}

.card {
  padding: 20px;
  border-radius: var(--radius);
  background: var(--card);
}

.card.stack > h2:not(:first-child) {
  margin-top: var(--gap);
}

.quiet,
.empty {
  color: var(--quiet);
}

.empty {
  padding: 56px 0;
  text-align: center;
}

.problem {
  color: var(--fault);
}

.clamp {
  display: -webkit-box;
  overflow: hidden;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 2;
}

.search {
  align-items: end;
}

.search label {
  flex: 1 1 180px;
}

.segments {
  display: flex;
  flex-wrap: wrap;
  padding: 4px;
  border-radius: 28px;
  background: var(--panel);
}

.segments > * {
  display: grid;
  place-items: center;
  min-height: var(--target);
  padding: 0 18px;
  border-radius: 28px;
  background: none;
  color: var(--quiet);
  font-weight: 600;
  text-decoration: none;
}

.segments > [aria-current='page'],
.segments > [aria-pressed='true'] {
  background: var(--selected);
  color: var(--ink);
}

.pill {
  padding: 4px 10px;
  border-radius: 28px;
  background: color-mix(in srgb, currentcolor 16%, transparent);
  color: var(--quiet);
  font-size: 0.75rem;
  font-weight: 600;
  white-space: nowrap;
}

.pill[data-tone='good'] {
  color: var(--good);
}

.pill[data-tone='waiting'] {
  color: var(--waiting);
}

.pill[data-tone='fault'] {
  color: var(--fault);
}

.facts {
  display: grid;
  gap: var(--gap);
}

.facts dt {
  color: var(--quiet);
  font-size: 0.8125rem;
}

.written,
.facts dd {
  white-space: pre-wrap;
}

.figures .facts {
  display: flex;
  flex-wrap: wrap;
  gap: var(--gap) 40px;
}

.provider {
  display: flex;
  flex-wrap: wrap;
  align-items: start;
  gap: 20px;
}

.provider > .stack {
  flex: 1 1 260px;
}

.portrait {
  display: grid;
  place-items: center;
  width: 144px;
  height: 144px;
  border-radius: var(--radius);
  background: var(--field);
  color: var(--quiet);
  object-fit: cover;
}

.table {
  overflow-x: auto;
  border-radius: var(--radius);
  background: var(--card);
}

table {
  width: 100%;
  border-collapse: collapse;
}

.table table {
  min-width: 680px;
}

th,
td {
  min-width: 110px;
  padding: 12px 16px;
  text-align: start;
}

th {
  color: var(--quiet);
  font-size: 0.8125rem;
  font-weight: 600;
}

td {
  border-top: 1px solid var(--field);
}

td > .row {
  flex-wrap: nowrap;
}

.split {
  display: flex;
  flex-wrap: wrap;
  align-items: start;
  gap: 20px;
}

.split > :first-child {
  flex: 3 1 400px;
}

.split > :last-child {
  flex: 2 1 220px;
}

.stage {
  display: grid;
  place-items: center;
  container-type: size;
  aspect-ratio: 16 / 9;
  overflow: hidden;
  border-radius: var(--radius);
  background: black;
}

.stage .picture {
  position: relative;
  overflow: hidden;
}

.stage .picture :is(div, video, svg) {
  position: absolute;
  width: 100%;
  height: 100%;
  fill: none;
  stroke-linecap: round;
  stroke-linejoin: round;
}

audio {
  width: 100%;
}

input[type='range'] {
  min-height: 28px;
  margin: 0;
  padding: 0;
  accent-color: var(--accent);
  cursor: pointer;
}

.play {
  min-width: 84px;
}

.clock {
  margin-inline-start: auto;
  font-variant-numeric: tabular-nums;
}

.tile {
  display: grid;
  align-self: stretch;
  align-content: start;
  padding: 16px;
  color: var(--quiet);
  text-decoration: none;
}

a.tile {
  color: var(--accent);
}

a.tile:hover {
  background: var(--field);
}

.tile strong {
  color: var(--ink);
  font-size: 1.75rem;
}

.waiting [data-any='true'] strong,
.gaps ::marker {
  color: var(--waiting);
}

.gaps {
  margin: 0;
  padding-inline-start: 36px;
}

.compared {
  border-radius: var(--radius);
  background: var(--card);
  overflow-wrap: normal;
}

.compared h2,
.compared tbody th {
  color: var(--ink);
}

.compared tbody th {
  border-top: 1px solid var(--field);
  font: inherit;
}

.compared tr > :not(:first-child) {
  min-width: 0;
  padding-inline-start: 0;
  font-variant-numeric: tabular-nums;
  text-align: end;
}

/* On a phone the sections take two lines, and each row of a table is a list of its cells. */
@media (width < 600px) {
  .masthead > nav > * {
    flex-basis: 25%;
  }

  .masthead .quiet {
    display: none;
  }

  .segments > * {
    flex: auto;
    padding: 0 8px;
    font-size: 0.8125rem;
  }

  .table {
    table,
    tbody,
    tr {
      display: block;
      min-width: 0;
    }

    thead,
    td:empty {
      display: none;
    }

    tr {
      padding: 12px 16px;
    }

    tr + tr {
      border-top: 1px solid var(--field);
    }

    td {
      display: flow-root;
      padding: 4px 0 4px 96px;
      border: 0;
    }

    td::before {
      content: attr(data-heading);
      float: left;
      width: 88px;
      margin-left: -96px;
      color: var(--quiet);
      font-size: 0.8125rem;
      line-height: 1.375rem;
    }

    td > .row {
      flex-wrap: wrap;
    }
  }
}

.quoted-messages {
  margin: 0;
  padding: 0;
  list-style: none;
  white-space: pre-wrap;
}

.quoted-messages li {
  padding: var(--gap);
  border-radius: var(--radius);
  background: var(--panel);
}

.quoted-messages li[aria-current='true'] {
  outline: 2px solid var(--fault);
}
