import {PORTS} from '../ports';
import {COURIER, CREW_MEMBER, CURATOR} from '../testLogins';
import {ApiUser} from './ApiUser';
import {seedEvents} from './events';
import {
  DELIVERIES,
  FESTIVAL_CREW,
  MEMBER_PLACES,
  PHOTO_SPOTS,
  PHOTO_SPOTS_INTRODUCTION,
  QUIET_CORNERS,
  QUIET_CORNERS_INTRODUCTION,
} from './maps';

function signIn({email, displayName}: {email: string; displayName: string}) {
  return ApiUser.signIn(PORTS, email, displayName);
}

async function seedMaps(): Promise<void> {
  const courier = await signIn(COURIER);
  const member = await signIn(CREW_MEMBER);
  const friend = await signIn({email: 'jo@example.com', displayName: 'Jo'});

  await courier.createMap(DELIVERIES);

  const crewMap = await courier.createMap(FESTIVAL_CREW);
  await courier.addMembers(crewMap, [member, friend]);
  await member.addPlaces(crewMap, MEMBER_PLACES.slice(0, 2));
  await friend.addPlaces(crewMap, MEMBER_PLACES.slice(2));

  const quietCorners = await courier.createMap(QUIET_CORNERS);
  await courier.publishGuide(quietCorners, QUIET_CORNERS_INTRODUCTION);
  const photoSpots = await friend.createMap(PHOTO_SPOTS);
  await friend.publishGuide(photoSpots, PHOTO_SPOTS_INTRODUCTION);
}

async function main(): Promise<void> {
  await seedMaps();
  await seedEvents(await signIn(CURATOR));
}

void main();
