import { defineStrings } from '../defineStrings';

export const city = defineStrings(
  {
    address: '{{locality}}, Ward\u00a0{{wardNo}}',
    ward: 'Ward\u00a0{{wardNo}}',
    outsideCity: 'Outside the city’s wards',
    area: 'Area',
    chooseArea: 'Choose an area',
    searchAreas: 'Search by name or ward',
    areasFailed: 'Could not load the areas',
    noAreaTitle: 'No area found',
    noAreaMessage: 'Try another spelling, a ward number or an area nearby.',
  },
  {
    address: '{{locality}}, వార్డు\u00a0{{wardNo}}',
    ward: 'వార్డు\u00a0{{wardNo}}',
    outsideCity: 'నగర వార్డుల వెలుపల',
    area: 'ప్రాంతం',
    chooseArea: 'ప్రాంతాన్ని ఎంచుకోండి',
    searchAreas: 'పేరు లేదా వార్డు నంబర్‌తో వెతకండి',
    areasFailed: 'ప్రాంతాలు లోడ్ కాలేదు',
    noAreaTitle: 'ప్రాంతం దొరకలేదు',
    noAreaMessage: 'వేరే స్పెల్లింగ్, వార్డు నంబర్ లేదా దగ్గరి ప్రాంతంతో ప్రయత్నించండి.',
  },
);
