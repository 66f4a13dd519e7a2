import type { StarterSheet } from './starter-sheet';

export const TANK_SHEETS = {
  'tank-inspection': {
    reference: 'ADR 6.8.2.4',
    tags: ['ADR'],
    en: {
      title: 'Tank inspection dates',
      body: 'A tank-vehicle has an intermediate inspection every **3 years** and a periodic one every **6**. For a tank-container these are 2.5 and 5 years.\n\n## How to check\n- Find the metal plate fixed to the tank.\n- Read the month and year last stamped on it, and work out when the next inspection is due.\n- If the driver claims a period of grace, ask your safety adviser before loading.',
      refuseWhen: 'An inspection is overdue\nThe plate is missing or cannot be read',
    },
    fr: {
      title: 'Dates de contrôle de la citerne',
      body: 'Un véhicule-citerne passe un contrôle intermédiaire tous les **3 ans** et un contrôle périodique tous les **6 ans**. Pour un conteneur-citerne : 2,5 et 5 ans.\n\n## Comment contrôler\n- Repérez la plaque métallique fixée à la citerne.\n- Lisez le dernier mois et l’année poinçonnés, et déduisez-en la prochaine échéance.\n- Si le conducteur invoque un délai de tolérance, consultez votre conseiller à la sécurité avant de charger.',
      refuseWhen: 'Un contrôle est en retard\nLa plaque manque ou est illisible',
    },
  },
  'tank-suitability': {
    reference: 'ADR 4.3.2',
    tags: ['ADR'],
    en: {
      title: 'The right tank for the product',
      body: 'Each product calls for a tank code. The tank must have **that code or a stricter one**.\n\n## How to check\n- Read the code on the tank’s plate or approval certificate.\n- Compare it with the code listed for the product.\n- Check that the shell, lining and seals do not react with the product.',
      refuseWhen:
        'The code is lower than the product needs, or cannot be found\nA material of the tank reacts with the product',
    },
    fr: {
      title: 'La bonne citerne pour le produit',
      body: 'Chaque produit exige un code-citerne. La citerne doit porter **ce code ou un code plus strict**.\n\n## Comment contrôler\n- Lisez le code sur la plaque de la citerne ou sur le certificat d’agrément.\n- Comparez-le au code prévu pour le produit.\n- Vérifiez que le réservoir, le revêtement et les joints ne réagissent pas avec le produit.',
      refuseWhen:
        'Le code est inférieur à celui qu’exige le produit, ou introuvable\nUn matériau de la citerne réagit avec le produit',
    },
  },
  earthing: {
    reference: 'ADR 7.5.10',
    tags: ['ADR'],
    en: {
      title: 'Earthing before filling',
      body: 'Flowing product builds up static electricity. The earth lead goes on **first** and comes off **last**.\n\n## How to check\n- The earthing point is bare, clean metal, firmly fixed to the vehicle.\n- The clamp grips it, and the cable is whole.\n- The bay’s monitor shows a good earth. If you measure continuity, use the limit shown on the point.',
      refuseWhen:
        'The earthing point is missing, loose, painted or rusted over\nThe clamp or cable is damaged\nThe monitor or the measurement shows no good earth',
    },
    fr: {
      title: 'Mise à la terre avant remplissage',
      body: 'L’écoulement du produit crée de l’électricité statique. Le câble de terre se branche **en premier** et se retire **en dernier**.\n\n## Comment contrôler\n- Le point de mise à la terre est en métal nu, propre et bien fixé au véhicule.\n- La pince le serre et le câble est intact.\n- Le contrôleur du poste indique une bonne terre. Si vous mesurez la continuité, appliquez la limite affichée sur le point.',
      refuseWhen:
        'Le point de mise à la terre est absent, desserré, peint ou rouillé\nLa pince ou le câble est endommagé\nLe contrôleur ou la mesure n’indique pas une bonne terre',
    },
    diagrams: [
      {
        name: 'earth-connected',
        verdict: 'acceptable',
        caption: {
          en: 'Clamp on the earthing point, monitor green',
          fr: 'Pince sur le point de terre, voyant vert',
        },
      },
      {
        name: 'earth-loose',
        verdict: 'notAcceptable',
        caption: { en: 'Clamp off the vehicle, monitor red', fr: 'Pince non raccordée, voyant rouge' },
      },
    ],
  },
  'overfill-protection': {
    reference: '94/63/EC, IV',
    tags: ['ADR'],
    en: {
      title: 'Overfill sensors and adaptors',
      body: 'In bottom loading, nobody sees the level. The sensors are what stops the pump.\n\n## How to check\n- The 10-pin socket is clean, with no bent pin.\n- Once plugged in, the bay gives its permission: **no compartment reads high**.\n- The liquid and vapour adaptors are secure, undamaged and dry.',
      refuseWhen:
        'The bay gives no permission, or a sensor has been bypassed\nThe socket or an adaptor is damaged\nThere is product in the vapour adaptor',
    },
    fr: {
      title: 'Sondes anti-débordement et adaptateurs',
      body: 'En chargement par le bas, personne ne voit le niveau. Ce sont les sondes qui arrêtent la pompe.\n\n## Comment contrôler\n- La prise à 10 broches est propre, sans broche tordue.\n- Une fois branché, le poste donne son autorisation : **aucun compartiment n’est au niveau haut**.\n- Les adaptateurs liquide et vapeur sont bien fixés, intacts et secs.',
      refuseWhen:
        'Le poste ne donne pas l’autorisation, ou une sonde est neutralisée\nLa prise ou un adaptateur est endommagé\nIl y a du produit dans l’adaptateur vapeur',
    },
  },
  compartments: {
    reference: 'ADR 4.3.2, 7.5.1',
    tags: ['ADR'],
    en: {
      title: 'Compartments and previous load',
      body: 'What is left of the last load can spoil the next, overflow the compartment or react. Check **each compartment** in turn.\n\n## How to check\n- It is empty and drained.\n- Its previous product is compatible, or a cleaning document covers it.\n- Its valves, caps and manhole close fully.\n- Products in neighbouring compartments cannot react with each other.',
      refuseWhen:
        'Residue is found\nThe previous product is unknown or incompatible, with no proof of cleaning\nA valve or manhole does not close',
    },
    fr: {
      title: 'Compartiments et chargement précédent',
      body: 'Un reste du dernier chargement peut polluer le suivant, faire déborder le compartiment ou réagir. Contrôlez **chaque compartiment** tour à tour.\n\n## Comment contrôler\n- Il est vide et purgé.\n- Son produit précédent est compatible, ou un certificat de lavage le couvre.\n- Ses vannes, ses bouchons et son trou d’homme ferment complètement.\n- Les produits de compartiments voisins ne peuvent pas réagir entre eux.',
      refuseWhen:
        'Un résidu est présent\nLe produit précédent est inconnu ou incompatible, sans preuve de lavage\nUne vanne ou un trou d’homme ne ferme pas',
    },
  },
  'fill-level': {
    reference: 'ADR 4.3.2.2',
    tags: ['ADR'],
    en: {
      title: 'Fill level',
      body: 'A half-full tank lets liquid surge and can overturn the vehicle. A brim-full one leaves no room to expand.\n\n## How to check\n- Divide the planned quantity by the compartment’s capacity.\n- A section of over 7,500 litres is filled to **20% at most, or 80% at least**, unless the product is very viscous.\n- Stay under the product’s maximum fill and the vehicle’s permitted mass.',
      refuseWhen:
        'A large section would be between 20% and 80% full\nThe maximum fill or the permitted mass would be passed',
    },
    fr: {
      title: 'Taux de remplissage',
      body: 'Dans une citerne à moitié pleine, le ballant peut renverser le véhicule. Pleine à ras bord, elle ne laisse pas de place à la dilatation.\n\n## Comment contrôler\n- Divisez la quantité prévue par la capacité du compartiment.\n- Une section de plus de 7 500 litres se remplit à **20 % au plus, ou à 80 % au moins**, sauf produit très visqueux.\n- Restez sous le taux maximal du produit et la masse admissible du véhicule.',
      refuseWhen:
        'Une grande section serait remplie entre 20 % et 80 %\nLe taux maximal ou la masse admissible serait dépassé',
    },
  },
  leaks: {
    reference: '',
    tags: [],
    en: {
      title: 'Leaks and damage',
      body: 'Look at the ground first: a fresh patch leads you to the leak. **Never feel for a hydraulic leak with your hand.**\n\n## How to check\n- Look under the engine, the fuel tank and the hoses.\n- On a tanker, follow the shell, the welds, the valves and the pipework.\n- Water from the air conditioning is not a leak.',
      refuseWhen:
        'Product, fuel, oil or hydraulic fluid is dripping\nThe tank is cracked or deeply dented\nA hose bulges or is worn to its braid',
    },
    fr: {
      title: 'Fuites et dommages',
      body: 'Regardez d’abord le sol : une tache fraîche mène à la fuite. **Ne cherchez jamais une fuite hydraulique avec la main.**\n\n## Comment contrôler\n- Regardez sous le moteur, le réservoir et les flexibles.\n- Sur une citerne, suivez l’enveloppe, les soudures, les vannes et la tuyauterie.\n- L’eau de la climatisation n’est pas une fuite.',
      refuseWhen:
        'Du produit, du carburant, de l’huile ou du fluide hydraulique goutte\nLa citerne est fissurée ou fortement enfoncée\nUn flexible est gonflé ou usé jusqu’à la tresse',
    },
  },
} satisfies Record<string, StarterSheet>;
