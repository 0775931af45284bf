import {setUpCopyButtons} from './copyButtons';
import {setUpGuidePage, setUpPlacePage} from './pages/guidePages';
import {setUpHomePage} from './pages/homePage';
import {setUpSquarePage} from './pages/squarePage';

const guide = document.getElementById('guide');
const place = document.getElementById('place');
const square = document.getElementById('square');

if (guide) {
  setUpGuidePage(guide);
} else if (place) {
  setUpPlacePage(place);
} else if (square) {
  setUpSquarePage(square);
} else {
  setUpHomePage();
}
setUpCopyButtons();
