button,
input {
  padding: 0;
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
}
button:enabled,
summary,
.segments input,
input[type='range'] {
  cursor: pointer;
}
button:disabled {
  opacity: 0.45;
}
button:enabled:hover,
summary:hover,
.segments label:hover {
  background: var(--wash);
}
button:enabled:active {
  background: var(--rule);
}

.button,
input[type='datetime-local'] {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-width: 44px;
  min-height: 44px;
  padding: 0 12px;
  border: 1px solid var(--outline);
  border-radius: 2px;
  background: var(--surface);
  font-weight: 500;
  white-space: nowrap;
}
.button svg {
  flex: none;
}
.button.bare {
  padding: 0 8px;
  border: 0;
  background: none;
  color: var(--accent);
}

.joined {
  display: flex;
}
.joined > * {
  flex: auto;
}
.joined > * + * {
  margin-left: -1px;
}

/* A strip of equal tools under a drawing. */
.tools {
  display: flex;
  border-block: var(--hairline);
}
.tools .button {
  flex: auto;
  gap: 6px;
  min-height: 48px;
  padding: 0 8px;
  border: 0;
  border-radius: 0;
}
.tools .button + .button {
  border-left: var(--hairline);
}
.tools svg {
  color: var(--accent);
}

.switch {
  display: inline-flex;
  align-items: center;
  gap: 8px;
  min-height: 44px;
  padding: 0 8px;
  --lever: var(--outline);
}
.switch[aria-checked='true'] {
  --lever: var(--accent);
}
.switch[data-alarm='true'] {
  --lever: var(--open);
}
.track {
  width: 32px;
  height: 18px;
  padding: 2px;
  border: 1px solid var(--lever);
  border-radius: 2px;
}
.track::before {
  display: block;
  width: 12px;
  height: 12px;
  border: 1px solid var(--lever);
  box-sizing: border-box;
  content: '';
  transition: translate 120ms;
}
[aria-checked='true'] .track::before {
  background: var(--lever);
  translate: 14px;
}

.choice {
  display: grid;
  gap: 4px;
  min-width: 0;
}
.segments {
  display: flex;
  overflow-x: auto;
  border: 1px solid var(--outline);
  border-radius: 2px;
  background: var(--surface);
}
.segments label {
  position: relative;
  display: grid;
  flex: 1 0 auto;
  place-items: center;
  min-width: 44px;
  min-height: 42px;
  padding: 0 12px;
  white-space: nowrap;
}
.segments label + label {
  border-left: var(--hairline);
}
.segments input {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  appearance: none;
}
.segments label:has(:checked) {
  background: var(--wash);
  color: var(--accent);
  font-weight: 600;
}
.segments input:checked {
  border-bottom: 2px solid var(--accent);
}

.battery {
  display: flex;
  flex: 1 1 170px;
  align-items: center;
  gap: 8px;
  padding: 0 8px;
  --lever: var(--accent);
}
.battery[data-low='true'] {
  --lever: var(--danger);
}
.battery .mono {
  width: 4ch;
  color: var(--lever);
  text-align: right;
}
/* Drawn as a dimension line with end ticks. */
.battery input {
  flex: 1;
  width: 0;
  height: 44px;
  appearance: none;
  --stroke: linear-gradient(var(--outline) 0 0) no-repeat;
  background:
    var(--stroke) center / 100% 1px,
    var(--stroke) left / 1px 12px,
    var(--stroke) right / 1px 12px;
}
.battery ::-webkit-slider-thumb {
  width: 10px;
  height: 18px;
  border-radius: 2px;
  background: var(--lever);
  appearance: none;
}
.battery ::-moz-range-thumb {
  width: 10px;
  height: 18px;
  border: 0;
  border-radius: 2px;
  background: var(--lever);
}
