order: 2
name: Muay Tae
nickname: The kicker
description: Wins from range with fast, hard kicks.
color: '#1F3F66'
emphasisTags: [Kicks, Range]
