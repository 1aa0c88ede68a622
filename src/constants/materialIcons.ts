// One import per icon: the whole set, as a font with its glyph map, would add 1.5 MB to the app.
import alarm from '@iconify/icons-mdi/alarm';
import alertCircleOutline from '@iconify/icons-mdi/alert-circle-outline';
import arrowDown from '@iconify/icons-mdi/arrow-down';
import arrowLeft from '@iconify/icons-mdi/arrow-left';
import arrowUp from '@iconify/icons-mdi/arrow-up';
import autorenew from '@iconify/icons-mdi/autorenew';
import barley from '@iconify/icons-mdi/barley';
import bellAlertOutline from '@iconify/icons-mdi/bell-alert-outline';
import bellOffOutline from '@iconify/icons-mdi/bell-off-outline';
import bellOutline from '@iconify/icons-mdi/bell-outline';
import bellRingOutline from '@iconify/icons-mdi/bell-ring-outline';
import bookOpenPageVariantOutline from '@iconify/icons-mdi/book-open-page-variant-outline';
import bookOpenOutline from '@iconify/icons-mdi/book-open-outline';
import bookmark from '@iconify/icons-mdi/bookmark';
import bookmarkOutline from '@iconify/icons-mdi/bookmark-outline';
import calendarCheckOutline from '@iconify/icons-mdi/calendar-check-outline';
import calendarMonthOutline from '@iconify/icons-mdi/calendar-month-outline';
import candle from '@iconify/icons-mdi/candle';
import check from '@iconify/icons-mdi/check';
import checkCircle from '@iconify/icons-mdi/check-circle';
import checkCircleOutline from '@iconify/icons-mdi/check-circle-outline';
import checkboxBlankOutline from '@iconify/icons-mdi/checkbox-blank-outline';
import checkboxMarked from '@iconify/icons-mdi/checkbox-marked';
import cheese from '@iconify/icons-mdi/cheese';
import chevronDoubleLeft from '@iconify/icons-mdi/chevron-double-left';
import chevronDoubleRight from '@iconify/icons-mdi/chevron-double-right';
import chevronDown from '@iconify/icons-mdi/chevron-down';
import chevronLeft from '@iconify/icons-mdi/chevron-left';
import chevronRight from '@iconify/icons-mdi/chevron-right';
import chevronUp from '@iconify/icons-mdi/chevron-up';
import circleOutline from '@iconify/icons-mdi/circle-outline';
import clockOutline from '@iconify/icons-mdi/clock-outline';
import close from '@iconify/icons-mdi/close';
import cloudAlertOutline from '@iconify/icons-mdi/cloud-alert-outline';
import cloudOffOutline from '@iconify/icons-mdi/cloud-off-outline';
import cogOutline from '@iconify/icons-mdi/cog-outline';
import compassOutline from '@iconify/icons-mdi/compass-outline';
import contentCopy from '@iconify/icons-mdi/content-copy';
import contentPaste from '@iconify/icons-mdi/content-paste';
import dragHorizontalVariant from '@iconify/icons-mdi/drag-horizontal-variant';
import eggEaster from '@iconify/icons-mdi/egg-easter';
import emailOutline from '@iconify/icons-mdi/email-outline';
import equalizer from '@iconify/icons-mdi/equalizer';
import eyeOffOutline from '@iconify/icons-mdi/eye-off-outline';
import eyeOutline from '@iconify/icons-mdi/eye-outline';
import fastForward15 from '@iconify/icons-mdi/fast-forward-15';
import fileMultipleOutline from '@iconify/icons-mdi/file-multiple-outline';
import fingerprint from '@iconify/icons-mdi/fingerprint';
import fish from '@iconify/icons-mdi/fish';
import flowerOutline from '@iconify/icons-mdi/flower-outline';
import formatLetterCase from '@iconify/icons-mdi/format-letter-case';
import formatListBulleted from '@iconify/icons-mdi/format-list-bulleted';
import handHeartOutline from '@iconify/icons-mdi/hand-heart-outline';
import headphones from '@iconify/icons-mdi/headphones';
import history from '@iconify/icons-mdi/history';
import homeVariantOutline from '@iconify/icons-mdi/home-variant-outline';
import imageMultipleOutline from '@iconify/icons-mdi/image-multiple-outline';
import imageOffOutline from '@iconify/icons-mdi/image-off-outline';
import imageOutline from '@iconify/icons-mdi/image-outline';
import informationOutline from '@iconify/icons-mdi/information-outline';
import keyAlertOutline from '@iconify/icons-mdi/key-alert-outline';
import lockOpenVariantOutline from '@iconify/icons-mdi/lock-open-variant-outline';
import lockOutline from '@iconify/icons-mdi/lock-outline';
import magnify from '@iconify/icons-mdi/magnify';
import mapMarkerOutline from '@iconify/icons-mdi/map-marker-outline';
import menuDown from '@iconify/icons-mdi/menu-down';
import messageTextOutline from '@iconify/icons-mdi/message-text-outline';
import musicClefTreble from '@iconify/icons-mdi/music-clef-treble';
import notebookOutline from '@iconify/icons-mdi/notebook-outline';
import openInNew from '@iconify/icons-mdi/open-in-new';
import pause from '@iconify/icons-mdi/pause';
import pencilOutline from '@iconify/icons-mdi/pencil-outline';
import phoneOutline from '@iconify/icons-mdi/phone-outline';
import play from '@iconify/icons-mdi/play';
import playBoxOutline from '@iconify/icons-mdi/play-box-outline';
import playCircleOutline from '@iconify/icons-mdi/play-circle-outline';
import playlistMusic from '@iconify/icons-mdi/playlist-music';
import plus from '@iconify/icons-mdi/plus';
import plusCircle from '@iconify/icons-mdi/plus-circle';
import plusCircleOutline from '@iconify/icons-mdi/plus-circle-outline';
import progressDownload from '@iconify/icons-mdi/progress-download';
import puzzleOutline from '@iconify/icons-mdi/puzzle-outline';
import radioboxBlank from '@iconify/icons-mdi/radiobox-blank';
import radioboxMarked from '@iconify/icons-mdi/radiobox-marked';
import refresh from '@iconify/icons-mdi/refresh';
import repeat from '@iconify/icons-mdi/repeat';
import restart from '@iconify/icons-mdi/restart';
import rewind15 from '@iconify/icons-mdi/rewind-15';
import shareVariantOutline from '@iconify/icons-mdi/share-variant-outline';
import shieldAlertOutline from '@iconify/icons-mdi/shield-alert-outline';
import shieldCrossOutline from '@iconify/icons-mdi/shield-cross-outline';
import shieldLockOutline from '@iconify/icons-mdi/shield-lock-outline';
import silverwareForkKnife from '@iconify/icons-mdi/silverware-fork-knife';
import skipNext from '@iconify/icons-mdi/skip-next';
import skipPrevious from '@iconify/icons-mdi/skip-previous';
import starFourPoints from '@iconify/icons-mdi/star-four-points';
import starFourPointsOutline from '@iconify/icons-mdi/star-four-points-outline';
import stopCircleOutline from '@iconify/icons-mdi/stop-circle-outline';
import trashCanOutline from '@iconify/icons-mdi/trash-can-outline';
import trayArrowDown from '@iconify/icons-mdi/tray-arrow-down';
import videoOffOutline from '@iconify/icons-mdi/video-off-outline';
import water from '@iconify/icons-mdi/water';
import waterOutline from '@iconify/icons-mdi/water-outline';
import weatherNight from '@iconify/icons-mdi/weather-night';
import weatherSunsetUp from '@iconify/icons-mdi/weather-sunset-up';
import web from '@iconify/icons-mdi/web';
import whiteBalanceSunny from '@iconify/icons-mdi/white-balance-sunny';

export const materialIcons = {
  alarm,
  'alert-circle-outline': alertCircleOutline,
  'arrow-down': arrowDown,
  'arrow-left': arrowLeft,
  'arrow-up': arrowUp,
  autorenew,
  barley,
  'bell-alert-outline': bellAlertOutline,
  'bell-off-outline': bellOffOutline,
  'bell-outline': bellOutline,
  'bell-ring-outline': bellRingOutline,
  'book-open-page-variant-outline': bookOpenPageVariantOutline,
  'book-open-outline': bookOpenOutline,
  bookmark,
  'bookmark-outline': bookmarkOutline,
  'calendar-check-outline': calendarCheckOutline,
  'calendar-month-outline': calendarMonthOutline,
  candle,
  check,
  'check-circle': checkCircle,
  'check-circle-outline': checkCircleOutline,
  'checkbox-blank-outline': checkboxBlankOutline,
  'checkbox-marked': checkboxMarked,
  cheese,
  'chevron-double-left': chevronDoubleLeft,
  'chevron-double-right': chevronDoubleRight,
  'chevron-down': chevronDown,
  'chevron-left': chevronLeft,
  'chevron-right': chevronRight,
  'chevron-up': chevronUp,
  'circle-outline': circleOutline,
  'clock-outline': clockOutline,
  close,
  'cloud-alert-outline': cloudAlertOutline,
  'cloud-off-outline': cloudOffOutline,
  'cog-outline': cogOutline,
  'compass-outline': compassOutline,
  'content-copy': contentCopy,
  'content-paste': contentPaste,
  'drag-horizontal-variant': dragHorizontalVariant,
  'egg-easter': eggEaster,
  'email-outline': emailOutline,
  equalizer,
  'eye-off-outline': eyeOffOutline,
  'eye-outline': eyeOutline,
  'fast-forward-15': fastForward15,
  'file-multiple-outline': fileMultipleOutline,
  fingerprint,
  fish,
  'flower-outline': flowerOutline,
  'format-letter-case': formatLetterCase,
  'format-list-bulleted': formatListBulleted,
  'hand-heart-outline': handHeartOutline,
  headphones,
  history,
  'home-variant-outline': homeVariantOutline,
  'image-multiple-outline': imageMultipleOutline,
  'image-off-outline': imageOffOutline,
  'image-outline': imageOutline,
  'information-outline': informationOutline,
  'key-alert-outline': keyAlertOutline,
  'lock-open-variant-outline': lockOpenVariantOutline,
  'lock-outline': lockOutline,
  magnify,
  'map-marker-outline': mapMarkerOutline,
  'menu-down': menuDown,
  'message-text-outline': messageTextOutline,
  'music-clef-treble': musicClefTreble,
  'notebook-outline': notebookOutline,
  'open-in-new': openInNew,
  pause,
  'pencil-outline': pencilOutline,
  'phone-outline': phoneOutline,
  play,
  'play-box-outline': playBoxOutline,
  'play-circle-outline': playCircleOutline,
  'playlist-music': playlistMusic,
  plus,
  'plus-circle': plusCircle,
  'plus-circle-outline': plusCircleOutline,
  'progress-download': progressDownload,
  'puzzle-outline': puzzleOutline,
  'radiobox-blank': radioboxBlank,
  'radiobox-marked': radioboxMarked,
  refresh,
  repeat,
  restart,
  'rewind-15': rewind15,
  'share-variant-outline': shareVariantOutline,
  'shield-alert-outline': shieldAlertOutline,
  'shield-cross-outline': shieldCrossOutline,
  'shield-lock-outline': shieldLockOutline,
  'silverware-fork-knife': silverwareForkKnife,
  'skip-next': skipNext,
  'skip-previous': skipPrevious,
  'star-four-points': starFourPoints,
  'star-four-points-outline': starFourPointsOutline,
  'stop-circle-outline': stopCircleOutline,
  'trash-can-outline': trashCanOutline,
  'tray-arrow-down': trayArrowDown,
  'video-off-outline': videoOffOutline,
  water,
  'water-outline': waterOutline,
  'weather-night': weatherNight,
  'weather-sunset-up': weatherSunsetUp,
  web,
  'white-balance-sunny': whiteBalanceSunny,
};
