import HandHelping from 'lucide-react-native/icons/hand-helping';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactNode } from 'react';
import type { Conversation } from '@garage/core/chat/contracts';
import { partsOfRoom } from '@garage/core/chat/rooms';
import { IconTile } from '../../ui/Icon';
import { Avatar } from '../account/Avatar';

export function RoomAvatar({ room, size }: { room: Conversation; size: number }): ReactNode {
  if (partsOfRoom(room.id).kind === 'help') return <IconTile icon={HandHelping} tone="warning" size={size} />;
  return room.person ? <Avatar person={room.person} size={size} /> : <IconTile icon={UsersRound} size={size} />;
}
