import { WEEK } from '../../domain/durations.js';

// All invented. Each season is its episodes' titles; one that starts with * is a special.
const SHOWS = [
  ['Harbour Lights', 2023, 'North One', [
    'The Keeper Is Out, Fog Signal, A Good Mooring, Bycatch, Small Craft Warning, Flotsam, Dead Reckoning, Landfall',
    "Slack Water, The Ferryman's Ledger, Low Tide, The Long Night Shift, Salvage, Neap, Red Sky, All Hands",
    '*The Blessing of the Boats, New Paint, Pilot Boat, Dredge, Sea Fret, Bell Buoy, Ebb, Spring Tide, Last Light',
  ]],
  ['The Ninth Floor', 2024, 'Meridian', [
    'Orientation, Hot Desk, Out of Office, Fire Drill, Reply All, The Lift, Probation, Exit Interview',
  ]],
  ['Salt & Ember', 2021, 'Coast TV', [
    'Mise en Place, Family Meal, Eighty-Six, The Critic, Service',
    'Second Sitting, Smoke Point, Walk-Ins, Resting Time, Last Orders',
  ]],
  ['Orbit Motel', 2025, 'Parallax', ['Vacancy, Ice Machine, Do Not Disturb, Late Checkout, Lost Property, Re-entry']],
  ['Safe Harbour Road', 2019, 'Meridian', ['Number Twelve, Bin Day, The Hedge, Street Party', 'For Sale, Skip, Sold']],
  ['Harbour Lights', 1998, 'Coast TV', ['Pilot, The Regatta, Storm Force, Homecoming']],
  ['Café Zéro', 2022, 'Canal Bleu', ['Ouverture, Noisette, Allongé, Serré, Décaféiné, Fermeture']],
  ["The Beekeeper's Alibi", 2020, 'North One', ['Smoke, Swarm, Royal Jelly, Sting', 'Frost, Drone, Queenless']],
  ['Paper Kingdoms', 2018, 'Parallax', ['The Fold, Ink, Watermark, Margins', 'Errata, Foxing, The Spine, Colophon']],
  ['Night Bus 44', 2024, 'City Six', ['Depot, Request Stop, Diversion, Upper Deck, Terminus']],
  ['Mostly Harmless Neighbours', 2017, 'City Six', ['The Parcel, The Ladder, The Wi-Fi, The Cat, The Other Cat']],
  ['Glacier Station', 2026, 'Parallax', ['Core Sample, Whiteout, Moraine, Calving, Meltwater, Thaw']],
];

const episodesOf = (titles, season, year) => {
  let number = 0;
  return titles.split(', ').map((title, week) => ({
    season,
    number: title.startsWith('*') ? null : number += 1,
    title: title.replace('*', ''),
    airDate: new Date(Date.UTC(year, 3, 11) + week * WEEK).toISOString().slice(0, 10),
  }));
};

const SAMPLE_SHOWS = SHOWS.map(([title, year, network, seasons], index) => ({
  id: `sample-${index + 1}`,
  title,
  year,
  network,
  rank: 90 - index,
  episodes: seasons.flatMap((titles, before) => episodesOf(titles, before + 1, year + before)),
}));

export default SAMPLE_SHOWS;
