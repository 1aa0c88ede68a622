import { reportChange } from './content-form.js';
import { attachUploader } from './uploader.js';

/** The cards are the state. Every change writes them to the hidden input as a PhotoItem list. */
export function attachPhotosField(field) {
  const itemsInput = field.querySelector('input[type="hidden"]');
  const grid = field.querySelector('.photo-grid');
  const cardTemplate = field.querySelector('template').content.firstElementChild;
  let draggedCard = null;

  function appendCard({
    fileName,
    thumbnailUrl,
    caption = '',
    isCover = false,
    isRemoved = false,
  }) {
    const card = cardTemplate.cloneNode(true);
    card.dataset.fileName = fileName;
    card.querySelector('img').src = thumbnailUrl;
    card.querySelector('input').value = caption;
    card.classList.toggle('is-cover', isCover);
    card.classList.toggle('is-removed', isRemoved);
    grid.append(card);
  }

  function readCard(card) {
    return {
      fileName: card.dataset.fileName,
      thumbnailUrl: card.querySelector('img').getAttribute('src'),
      caption: card.querySelector('input').value,
      isCover: card.classList.contains('is-cover'),
      isRemoved: card.classList.contains('is-removed'),
    };
  }

  function ensureCover() {
    if (grid.querySelector('.is-cover:not(.is-removed)')) return;
    const firstCard = grid.querySelector('.photo-card:not(.is-removed)');
    if (firstCard) actions.makeCover(firstCard);
  }

  // The neighbour moves instead of the card, so that the pressed button keeps the focus.
  const actions = {
    moveEarlier: (card) => card.previousElementSibling && card.after(card.previousElementSibling),
    moveLater: (card) => card.nextElementSibling && card.before(card.nextElementSibling),
    toggleRemoved: (card) => card.classList.toggle('is-removed'),
    makeCover: (card) => {
      for (const other of grid.children) other.classList.toggle('is-cover', other === card);
    },
  };

  grid.addEventListener('click', (event) => {
    const button = event.target.closest('[data-action]');
    if (!button) return;
    actions[button.dataset.action](button.closest('.photo-card'));
    reportChange(field);
  });

  grid.addEventListener('dragstart', (event) => {
    draggedCard = event.target.matches('img') ? event.target.closest('.photo-card') : null;
  });
  grid.addEventListener('dragover', (event) => {
    if (draggedCard) event.preventDefault();
  });
  grid.addEventListener('drop', (event) => {
    if (!draggedCard) return;
    event.preventDefault();
    const targetCard = event.target.closest('.photo-card');
    if (!targetCard || targetCard === draggedCard) return;
    const cards = [...grid.children];
    const isMovingLater = cards.indexOf(draggedCard) < cards.indexOf(targetCard);
    targetCard.insertAdjacentElement(isMovingLater ? 'afterend' : 'beforebegin', draggedCard);
    reportChange(field);
  });
  grid.addEventListener('dragend', () => {
    draggedCard = null;
  });

  field.addEventListener('input', () => {
    ensureCover();
    itemsInput.value = JSON.stringify([...grid.children].map(readCard));
  });

  JSON.parse(itemsInput.value).forEach(appendCard);
  ensureCover();
  attachUploader(field, (file) =>
    appendCard({ fileName: file.name, thumbnailUrl: file.thumbnailUrl }),
  );
}
