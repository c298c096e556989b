aside {
  position: sticky;
  top: 24px;
  display: flex;
  flex-direction: column;
  height: calc(100dvh - 48px);
}
#chat-title {
  font-size: 16px;
  line-height: 22px;
}
.chat-header {
  border-bottom: 1px solid var(--hairline);
}
#composer {
  border-top: 1px solid var(--hairline);
  [name='body'] {
    padding-inline: 16px;
    border-radius: 22px;
  }
}
#messages {
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: 8px;
  padding: 16px;
  overflow-y: auto;
}

.message {
  display: grid;
  gap: 2px;
  justify-items: start;
  width: 85%;
  &.visitor {
    align-self: end;
    justify-items: end;
  }
  &.visitor .bubble {
    background: var(--accent);
    color: var(--on-accent);
  }
  /* Only the last message of a sender's run shows its caption. */
  &:is(.visitor:has(+ .visitor), .bot:has(+ .bot), .agent:has(+ .agent)) > .supporting {
    display: none;
  }
}
.bubble {
  padding: 9px 13px;
  border-radius: 16px;
  background: var(--raised);
  white-space: pre-wrap;
  overflow-wrap: anywhere;
}
.attachment {
  gap: 8px 12px;
  width: 100%;
  padding: 10px;
  overflow-wrap: anywhere;
  img {
    flex: none;
    border-radius: 10px;
  }
  .button {
    white-space: normal;
  }
}
.photo {
  display: block;
  max-width: 100%;
  height: 160px;
  border: 1px solid var(--hairline);
  border-radius: 16px;
  object-fit: cover;
}
