/* The company's own colours, so that its website is never mistaken for the app. */
:root {
  --page: #f5f1ea;
  --bar: #fff;
  --card: #fffdf9;
  --raised: #eee8dd;
  --hairline: #ddd4c4;
  --text: #22261f;
  --text-supporting: #5e6157;
  --accent: #1f5446;
  --accent-text: #1f5446;
  --on-accent: #fff;
  --negative: #a92a1d;
  --tint: 10%;
}

body {
  display: grid;
  gap: 40px;
  max-width: 1360px;
  margin: auto;
  padding: 24px clamp(16px, 3vw, 40px);
  @media (width >= 960px) {
    grid-template-columns: 1fr 420px;
  }
}
main {
  display: grid;
  gap: 28px;
}
h1 {
  font-size: clamp(30px, 3.2vw, 42px);
  line-height: 1.1;
  letter-spacing: -0.03em;
}
.wordmark {
  flex-basis: 120px;
  color: var(--accent);
  font-size: 22px;
  font-weight: 700;
  letter-spacing: -0.04em;
}
.introduction {
  color: var(--text-supporting);
  font-size: 16px;
  line-height: 24px;
}

#products {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(210px, 45%), 1fr));
  gap: 16px;
  button {
    display: grid;
    align-content: start;
    width: 100%;
    height: 100%;
    padding: 8px 8px 12px;
    text-align: start;
    cursor: pointer;
  }
  button:hover {
    border-color: var(--accent);
  }
  img {
    width: 100%;
    height: 132px;
    margin-bottom: 10px;
    border-radius: 10px;
    background: #dfe5f2;
    object-fit: contain;
  }
  strong,
  span {
    padding-inline: 6px;
  }
}

#lead-form {
  padding: 24px;
  .grow {
    flex-basis: 160px;
  }
  textarea {
    resize: vertical;
  }
}
