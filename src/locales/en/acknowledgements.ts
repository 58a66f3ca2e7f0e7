export const acknowledgements = {
  introduction: 'Fretside is built on work that these people shared.',
  sections: [
    {
      title: 'In the app',
      credits: [
        {
          name: 'Chord shapes',
          text: 'From chords-db, © 2016 David Rubert, checked and extended. MIT licence.',
        },
        { name: 'Music theory', text: 'tonal, © 2015 danigb and © 2020 felixroos. MIT licence.' },
        {
          name: 'Typeface',
          text: 'Inter, © The Inter Project Authors, with sharp and flat signs added. SIL Open Font License 1.1.',
        },
        { name: 'Icons', text: 'Lucide, © 2026 Lucide Icons and Contributors. ISC licence.' },
      ],
    },
    {
      title: 'Recordings that trained hands-free',
      credits: [
        {
          name: 'LibriSpeech',
          text: '© 2014 Vassil Panayotov, read by LibriVox volunteers. CC BY 4.0.',
        },
        {
          name: 'AudioMNIST',
          text: 'Becker, Vielhaben, Ackermann, Müller, Lapuschkin and Samek; © 2018 soerenab. MIT licence.',
        },
        {
          name: 'Instrument notes',
          text: 'University of Iowa Musical Instrument Samples, quartertone, flcellogrl, Karoryfer Samples and Versilian Studios, edited by Nicholaus Brosowsky; allan764 on Freesound. CC BY 3.0.',
        },
        { name: 'Shinyguitar and Emilyguitar', text: 'Karoryfer Samples. CC0.' },
        {
          name: 'Guitar playing',
          text: 'Mike Oliphant (CC BY 4.0), Bart Massey (CC0), and © 2026 TONE3000 with pippress and 2dor (MIT licence).',
        },
        {
          name: 'Everyday sounds',
          text: 'ESC-10 by Karol Piczak, from recordings on Freesound. CC BY 3.0.',
        },
      ],
    },
  ],
  recordingsNote:
    'The recordings were cut, filtered and mixed for training, and are not in the app. The Creative Commons licences are at creativecommons.org/licenses.',
  mitTitle: 'The MIT licence',
  mitText:
    'Permission is hereby granted, free of charge, to any person obtaining a copy of this software and associated documentation files (the “Software”), to deal in the Software without restriction, including without limitation the rights to use, copy, modify, merge, publish, distribute, sublicense, and/or sell copies of the Software, and to permit persons to whom the Software is furnished to do so, subject to the following conditions:\n\nThe above copyright notice and this permission notice shall be included in all copies or substantial portions of the Software.\n\nThe Software is provided “as is”, without warranty of any kind, express or implied, including but not limited to the warranties of merchantability, fitness for a particular purpose and noninfringement. In no event shall the authors or copyright holders be liable for any claim, damages or other liability, whether in an action of contract, tort or otherwise, arising from, out of or in connection with the Software or the use or other dealings in the Software.',
} as const;
