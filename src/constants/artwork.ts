export const artwork = {
  dawn: require('../../assets/images/monastery-dawn.webp'),
  dusk: require('../../assets/images/monastery-dusk.webp'),
  winter: require('../../assets/images/monastery-winter.webp'),
  lamp: require('../../assets/images/lamp.webp'),
  logo: require('../../assets/images/logo.webp'),
  oldChurch: require('../../assets/images/old-church.webp'),
  oldChurchBellTower: require('../../assets/images/old-church-bell-tower.webp'),
  oldChurchDomes: require('../../assets/images/old-church-domes.webp'),
} satisfies Record<string, number>;
