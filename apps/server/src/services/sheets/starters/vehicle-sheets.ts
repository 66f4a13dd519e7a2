import type { StarterSheet } from './starter-sheet';

export const VEHICLE_SHEETS = {
  'tyre-tread': {
    reference: 'DVSA; 49 CFR 393.75',
    tags: [],
    en: {
      title: 'Tread depth',
      body: 'The legal minimum depends on the country, so **use the limit shown on the point**. For a heavy truck it is 1 mm in Great Britain; in the United States, 3.2 mm at the front and 1.6 mm elsewhere.\n\n## How to check\n- Find the most worn tyre, inner twins included.\n- Stand the gauge in a main groove, away from the raised wear bars.\n- Measure in three places and enter the **lowest** reading.',
      refuseWhen: 'The lowest reading is under the limit\nThe pattern has worn away in a patch',
    },
    fr: {
      title: 'Profondeur des sculptures',
      body: 'Le minimum légal dépend du pays : **appliquez la limite affichée sur le point**. Pour un poids lourd, il est de 1 mm en Grande-Bretagne ; aux États-Unis, de 3,2 mm à l’avant et de 1,6 mm ailleurs.\n\n## Comment contrôler\n- Repérez le pneu le plus usé, jumelés intérieurs compris.\n- Placez la jauge dans une rainure principale, à l’écart des témoins d’usure.\n- Mesurez en trois endroits et saisissez la valeur **la plus basse**.',
      refuseWhen: 'La valeur la plus basse est sous la limite\nLa sculpture a disparu par endroits',
    },
    diagrams: [
      {
        name: 'tread-deep',
        verdict: 'acceptable',
        caption: { en: 'Deep grooves across the whole width', fr: 'Rainures profondes sur toute la largeur' },
      },
      {
        name: 'tread-worn',
        verdict: 'notAcceptable',
        caption: { en: 'Grooves almost worn away', fr: 'Rainures presque effacées' },
      },
    ],
  },
  'tyre-condition': {
    reference: 'DVSA; 49 CFR 393.75',
    tags: [],
    en: {
      title: 'Tyre damage and age',
      body: 'A bulge means that the casing has broken inside. **Do not stand in front of it.**\n\n## How to check\n- Look at the tread and both sidewalls of every tyre.\n- Listen for escaping air, and look for a tyre that sits lower than its twin.\n- Read the date code: 2319 means week 23 of 2019.',
      refuseWhen:
        'Cords show, or a cut reaches them\nThere is a bulge, or the tread is lifting\nA tyre is flat or leaking\nA front steered tyre is over 10 years old',
    },
    fr: {
      title: 'Dommages et âge des pneus',
      body: 'Une hernie signifie que la carcasse est rompue. **Ne restez pas en face.**\n\n## Comment contrôler\n- Examinez la bande de roulement et les deux flancs de chaque pneu.\n- Écoutez s’il y a une fuite d’air et repérez un pneu plus affaissé que son jumeau.\n- Lisez le code de date : 2319 signifie semaine 23 de 2019.',
      refuseWhen:
        'La carcasse est apparente, ou une coupure l’atteint\nIl y a une hernie, ou la bande de roulement se décolle\nUn pneu est à plat ou fuit\nUn pneu directeur avant a plus de 10 ans',
    },
    diagrams: [
      {
        name: 'sidewall-sound',
        verdict: 'acceptable',
        caption: { en: 'A smooth, even sidewall', fr: 'Un flanc lisse et régulier' },
      },
      {
        name: 'sidewall-damaged',
        verdict: 'notAcceptable',
        caption: { en: 'Cords showing, and a bulge', fr: 'Carcasse apparente et hernie' },
      },
    ],
  },
  wheels: {
    reference: 'DVSA; 49 CFR 396.11',
    tags: [],
    en: {
      title: 'Wheels and nuts',
      body: 'Rust streaks or bright metal around a nut show that it has been moving.\n\n## How to check\n- Count the nuts on every wheel.\n- Where pointers are fitted, they still make their pattern.\n- Look for cracks in the rim, and for stones between twin wheels.',
      refuseWhen:
        'A nut is missing or loose, or a pointer has turned\nA rim is cracked or badly bent\nSomething is trapped between twin wheels',
    },
    fr: {
      title: 'Roues et écrous',
      body: 'Des coulures de rouille ou du métal brillant autour d’un écrou montrent qu’il a bougé.\n\n## Comment contrôler\n- Comptez les écrous de chaque roue.\n- Les témoins de desserrage, s’il y en a, sont toujours alignés.\n- Cherchez des fissures sur la jante et des pierres entre les roues jumelées.',
      refuseWhen:
        'Un écrou manque ou est desserré, ou un témoin a tourné\nUne jante est fissurée ou très déformée\nUn objet est coincé entre des roues jumelées',
    },
    diagrams: [
      {
        name: 'nuts-tight',
        verdict: 'acceptable',
        caption: { en: 'Pointers face each other in pairs', fr: 'Témoins face à face, deux à deux' },
      },
      {
        name: 'nuts-loose',
        verdict: 'notAcceptable',
        caption: { en: 'One pointer has turned', fr: 'Un témoin a tourné' },
      },
    ],
  },
  brakes: {
    reference: 'DVSA; 49 CFR 396.11',
    tags: [],
    en: {
      title: 'Brakes',
      body: 'Have the driver work the controls while you watch and listen, **clear of the wheels**.\n\n## How to check\n- Air pressure builds up, and the brake warning lamps go out.\n- With the pedal held down, no air escapes.\n- The parking brake holds the vehicle, and so does the emergency brake if there is one.',
      refuseWhen:
        'A brake warning stays on\nAir leaks, or the pressure does not build up\nA brake does not stop or hold the vehicle',
    },
    fr: {
      title: 'Freins',
      body: 'Faites actionner les commandes par le conducteur pendant que vous regardez et écoutez, **à l’écart des roues**.\n\n## Comment contrôler\n- La pression d’air monte et les voyants de frein s’éteignent.\n- Pédale enfoncée, aucun air ne s’échappe.\n- Le frein de stationnement retient le véhicule, ainsi que le frein de secours s’il existe.',
      refuseWhen:
        'Une alerte de frein reste allumée\nL’air fuit, ou la pression ne monte pas\nUn frein n’arrête pas ou ne retient pas le véhicule',
    },
  },
  steering: {
    reference: 'DVSA; 49 CFR 396.11',
    tags: [],
    en: {
      title: 'Steering',
      body: 'Have the driver turn the wheel both ways with the engine running.\n\n## How to check\n- The road wheels follow at once.\n- Nothing knocks, jams or rubs.\n- No steering fluid is leaking.',
      refuseWhen: 'The wheel has a lot of free play\nThe steering jams, or its assistance fails',
    },
    fr: {
      title: 'Direction',
      body: 'Faites tourner le volant dans les deux sens, moteur en marche.\n\n## Comment contrôler\n- Les roues suivent aussitôt.\n- Rien ne claque, ne bloque ni ne frotte.\n- Le liquide de direction ne fuit pas.',
      refuseWhen: 'Le volant a un jeu important\nLa direction bloque, ou son assistance ne fonctionne pas',
    },
  },
  coupling: {
    reference: 'DVSA; 49 CFR 396.11',
    tags: [],
    en: {
      title: 'Trailer coupling',
      body: 'Check with the **parking brake on**. A dangerous-goods unit may have only one trailer.\n\n## How to check\n- The trailer sits flat on the fifth wheel, with the lock closed and its safety clip in.\n- Air and electrical lines are connected, and not cut or chafed.\n- The landing legs are up and their handle is stowed.',
      refuseWhen:
        'The coupling is not locked, or its clip is missing\nA brake line is disconnected, damaged or leaking\nThe coupling or its mounting is cracked or loose',
    },
    fr: {
      title: 'Attelage de la remorque',
      body: 'Contrôlez **frein de stationnement serré**. Une unité de marchandises dangereuses ne peut avoir qu’une remorque.\n\n## Comment contrôler\n- La remorque repose à plat sur la sellette, verrou fermé et sécurité en place.\n- Les flexibles d’air et les câbles sont branchés, sans coupure ni usure.\n- Les béquilles sont relevées et leur manivelle est rangée.',
      refuseWhen:
        'L’attelage n’est pas verrouillé, ou sa sécurité manque\nUn flexible de frein est débranché, endommagé ou fuit\nL’attelage ou sa fixation est fissuré ou desserré',
    },
  },
  lights: {
    reference: 'DVSA; 29 CFR 1926.601',
    tags: [],
    en: {
      title: 'Lamps and visibility',
      body: 'The driver must see, and be seen. Walk round while each lamp is switched on in turn.\n\n## How to check\n- Head, tail and **brake lamps** and the indicators all light.\n- Lenses and reflectors are clean and whole.\n- The windscreen, mirrors and cameras give a clear view.',
      refuseWhen:
        'The brake lamps do not work\nHead or tail lamps fail when visibility is poor\nThe driver’s view is blocked',
    },
    fr: {
      title: 'Feux et visibilité',
      body: 'Le conducteur doit voir et être vu. Faites le tour pendant que chaque feu est allumé tour à tour.\n\n## Comment contrôler\n- Les feux avant, arrière, **stop** et les clignotants s’allument tous.\n- Les optiques et les catadioptres sont propres et intacts.\n- Le pare-brise, les rétroviseurs et les caméras offrent une vue dégagée.',
      refuseWhen:
        'Les feux stop ne fonctionnent pas\nLes feux avant ou arrière sont en panne par mauvaise visibilité\nLa vue du conducteur est obstruée',
    },
  },
  'seat-belts': {
    reference: '',
    tags: [],
    en: {
      title: 'Seat belts',
      body: 'Check the belt of **every seat that will be used**.\n\n## How to check\n- Pull the webbing right out and look along it.\n- Fasten the buckle and tug it.\n- A sharp pull locks the reel.',
      refuseWhen:
        'A belt is missing, cut or badly frayed\nThe buckle does not hold, or the reel does not lock',
    },
    fr: {
      title: 'Ceintures de sécurité',
      body: 'Contrôlez la ceinture de **chaque siège qui sera occupé**.\n\n## Comment contrôler\n- Déroulez toute la sangle et examinez-la.\n- Bouclez-la et tirez.\n- Une traction sèche bloque l’enrouleur.',
      refuseWhen:
        'Une ceinture manque, est coupée ou très effilochée\nLa boucle ne tient pas, ou l’enrouleur ne se bloque pas',
    },
  },
  'load-securing': {
    reference: 'ADR 7.5.7; 49 CFR 177.834',
    tags: [],
    en: {
      title: 'Body and load securing',
      body: 'Nothing may shift or fall off, on the road or under hard braking.\n\n## How to check\n- The floor, sides, doors and guards are sound and fastened.\n- There are enough straps, with no cuts or knots, and sound anchor points.\n- Any load already on board is restrained, and upright where it is marked so.',
      refuseWhen:
        'Part of the body or the load could fall off\nStraps or anchor points are missing or damaged',
    },
    fr: {
      title: 'Carrosserie et arrimage',
      body: 'Rien ne doit bouger ni tomber, sur la route ou lors d’un freinage brusque.\n\n## Comment contrôler\n- Le plancher, les ridelles, les portes et les protections sont en bon état et fixés.\n- Les sangles sont en nombre suffisant, sans coupure ni nœud, et les points d’ancrage sont solides.\n- Tout chargement déjà à bord est arrimé, et debout s’il est marqué ainsi.',
      refuseWhen:
        'Une partie de la carrosserie ou du chargement peut tomber\nDes sangles ou des points d’ancrage manquent ou sont endommagés',
    },
  },
} satisfies Record<string, StarterSheet>;
