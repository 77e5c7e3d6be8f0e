order: 6
name: Muay Bouk
nickname: The pressure fighter
description: Walks forward and keeps on throwing.
color: '#6E1B3C'
emphasisTags: [Pace, Combos]
