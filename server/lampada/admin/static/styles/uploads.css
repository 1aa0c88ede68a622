.media-field,
.uploader {
  display: grid;
  gap: 8px;
}

.drop-zone {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: center;
  gap: 8px 14px;
  padding: 18px 16px;
  border: 1.5px dashed var(--outline);
  border-radius: var(--card-radius);
  background: var(--background);
  text-align: center;
  cursor: pointer;
}
.drop-zone:hover,
.drop-zone:focus-within {
  border-color: var(--primary);
  background: var(--primary-container);
}

.upload-progress {
  display: grid;
  gap: 6px;
}
.upload-progress progress {
  width: 100%;
}

.upload-errors:empty {
  position: absolute;
}
.upload-errors p {
  margin-bottom: 6px;
  padding: 10px 14px;
  border-radius: var(--field-radius);
  background: var(--rubric-container);
}

.media-preview :is(img, video) {
  display: block;
  max-width: 100%;
  max-height: 280px;
  border-radius: var(--card-radius);
}
.media-preview audio {
  width: 100%;
}
.media-preview:not([hidden]) + .uploader .drop-zone {
  display: none;
}
.media-caption {
  display: flex;
  align-items: center;
  gap: 8px;
}

.photo-grid {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(200px, 1fr));
  gap: 12px;
  margin-top: 4px;
}

.photo-card {
  position: relative;
  overflow: hidden;
  border: 1px solid var(--divider);
  border-radius: var(--card-radius);
}
.photo-card img {
  display: block;
  width: 100%;
  aspect-ratio: 4 / 3;
  background: var(--surface-variant);
  object-fit: cover;
  cursor: grab;
}
.photo-card input {
  width: calc(100% - 16px);
  margin: 8px 8px 0;
  text-overflow: ellipsis;
}
.photo-card.is-cover {
  border-color: var(--primary);
}
.photo-card.is-cover [data-action='makeCover'] {
  color: var(--primary);
}
.photo-card.is-removed img {
  opacity: 0.3;
}

.photo-actions {
  display: flex;
  justify-content: space-around;
}
.photo-removed {
  display: grid;
  justify-items: center;
  padding-top: 16px;
}
.cover-badge {
  position: absolute;
  top: 8px;
  left: 8px;
}

.photo-card:not(.is-cover) .cover-badge,
.photo-card:not(.is-removed) .photo-removed,
.photo-card.is-removed :is(input, .photo-actions) {
  display: none;
}

@media (max-width: 600px) {
  .photo-grid {
    grid-template-columns: repeat(2, minmax(0, 1fr));
    gap: 8px;
  }
  .photo-actions .icon-button {
    width: 25%;
  }
}
