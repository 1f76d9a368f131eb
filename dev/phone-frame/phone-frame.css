.preview-page {
  display: flex;
  flex-wrap: wrap;
  align-items: flex-start;
  justify-content: center;
  gap: 40px;
  padding: 16px;
  aside {
    width: 400px;
    padding-top: 12px;
  }
}
.phone {
  box-sizing: content-box;
  flex: none;
  border: 10px solid var(--brandSurface);
  border-radius: 36px;
  background: var(--background);
  /* Zoom leaves the app's viewport at 390 × 844. */
  @media (height < 896px) {
    zoom: 0.85;
  }
  @media (height < 768px) {
    zoom: 0.75;
  }
}
.login {
  display: flex;
  align-items: baseline;
  justify-content: space-between;
  code {
    font: inherit;
    font-weight: 600;
    user-select: all;
  }
}
.setting {
  gap: 4px;
  span {
    width: 72px;
  }
  button {
    padding-inline: 0;
  }
}
