body {
  max-width: 1320px;
  margin: auto;
  padding: 24px clamp(16px, 3vw, 32px) 48px;
}
header {
  display: grid;
  gap: 12px;
  margin-bottom: 32px;
}
h1 {
  font-size: 34px;
  line-height: 41px;
  letter-spacing: -0.02em;
}
.heading {
  flex-basis: 260px;
}

main {
  display: grid;
  gap: 32px;
  @media (width >= 1100px) {
    grid-template: auto 1fr / 1fr 400px;
    > :nth-child(2) {
      grid-row: span 2;
    }
  }
}

.list {
  &:empty {
    display: none;
  }
  > :not(.list) {
    min-height: 64px;
    padding: 10px 16px;
    gap: 8px 12px;
  }
  > * + * {
    border-top: 1px solid var(--hairline);
  }
}
.person-name {
  flex-basis: 200px;
}
.avatar {
  display: grid;
  flex: none;
  place-items: center;
  width: 44px;
  height: 44px;
  border-radius: 50%;
  font-weight: 600;
  background: color-mix(in srgb, currentColor var(--tint), transparent);
}
.tag {
  padding: 2px 7px;
  border-radius: 6px;
  color: var(--tone, var(--text-supporting));
  font-size: 11px;
  font-weight: 600;
  line-height: 15px;
  background: color-mix(in srgb, currentColor var(--tint), transparent);
}
[data-tone='positive'] {
  --tone: var(--positive);
}
[data-tone='warning'] {
  --tone: var(--warning);
}
[data-tone='negative'] {
  --tone: var(--negative);
}
[data-tone='info'] {
  --tone: var(--info);
}

[role='switch'] {
  appearance: none;
  width: 50px;
  min-height: 30px;
  margin: 0;
  padding: 3px;
  border-radius: 15px;
  background: var(--raised);
  cursor: pointer;
  &::before {
    content: '';
    display: block;
    width: 22px;
    height: 22px;
    border-radius: 50%;
    background: var(--text-supporting);
    transition: translate 160ms ease-out;
  }
  &:checked {
    background: var(--accent);
  }
  &:checked::before {
    translate: 20px;
    background: var(--on-accent);
  }
}

dialog {
  padding: 24px;
  border: 1px solid var(--rim);
  border-radius: 16px;
  background: var(--bar);
  color: inherit;
  text-align: center;
  &::backdrop {
    background: var(--scrim);
  }
  img {
    max-width: 100%;
    height: auto;
    margin: auto;
    border-radius: 10px;
  }
  .mono {
    font-size: 13px;
    user-select: all;
  }
}
